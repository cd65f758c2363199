import {
  brandedPage,
  button,
  codeBox,
  paragraph,
  smallPrint,
} from '../mail/brandedPage.js';

const openButton = (path, query) =>
  button('Open ZoneAhead', `zoneahead://${path}?${new URLSearchParams(query)}`);

export const proofPage = (purpose, token) =>
  brandedPage('Carry on in the app', [
    paragraph('Tap the button on the phone that has ZoneAhead.'),
    openButton(purpose, { token }),
    smallPrint(
      'On a computer, or nothing happens? Type the code from the same email into the app instead.',
    ),
  ]).html;

export const invitationPage = referralCode =>
  brandedPage("You're invited to ZoneAhead", [
    paragraph(
      'ZoneAhead warns you before the Congestion Charge, the ULEZ and Clean Air Zones, and reminds you when your MOT and insurance are due.',
    ),
    openButton('join', { referralCode }),
    paragraph(
      'No app yet? Install ZoneAhead, then enter this code when you create your account:',
    ),
    codeBox(referralCode),
  ]).html;

export const BROKEN_LINK_PAGE = brandedPage('This link is incomplete', [
  paragraph(
    'Part of it may have been cut off. Tap it again in the message, or type the code from that message into the app.',
  ),
]).html;
