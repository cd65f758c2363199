import { act, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { dayTheme } from '../../../src/config/paperTheme';

export const renderThemed = (element, theme = dayTheme) =>
  render(element, {
    wrapper: props => <PaperProvider theme={theme} {...props} />,
  });

/** The native views whose name matches. */
export const nativeViews = name =>
  screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && name.test(type),
  );

/** Sends an event from the first native view of that name. */
export const sendFrom = (name, handler, nativeEvent) =>
  act(async () =>
    nativeViews(name)[0].props[handler]({
      nativeEvent,
      persist() {},
      isDefaultPrevented: () => false,
    }),
  );

/** Words outside a Text, which a browser shows and a phone cannot. */
export const strayWords = () =>
  nativeViews(/^(?!Text$)/).flatMap(function within({ children }) {
    return children.flatMap(child => {
      if (typeof child === 'string') return child;
      return typeof child.type === 'string' ? [] : within(child);
    });
  });
