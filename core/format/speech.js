// Amounts as a person says them. Speech engines read "£12.50" in many ways.
import numberToWords from 'number-to-words';

const inWords = count => numberToWords.toWords(count).replace(/,/g, '');

/** eighteen pounds, twelve pounds fifty */
export function sayPence(pence) {
  const pounds = Math.floor(pence / 100);
  const rest = pence % 100;
  if (!pounds) return `${inWords(rest)} pence`;
  const whole = `${inWords(pounds)} ${pounds === 1 ? 'pound' : 'pounds'}`;
  return rest ? `${whole} ${inWords(rest)}` : whole;
}

/** 500 metres, 1 kilometre, 1.2 kilometres */
export function sayMetres(metres) {
  const fifties = Math.max(50, Math.round(metres / 50) * 50);
  if (fifties < 1000) return `${fifties} metres`;
  const km = Math.round(metres / 100) / 10;
  return `${km} ${km === 1 ? 'kilometre' : 'kilometres'}`;
}

const NAMED_CLOCKS = { '00:00': 'midnight', '12:00': 'midday' };

/** 7 a.m., 6:30 p.m., midday. Nobody says "07:00". */
export function sayClock(clock) {
  const [hour, minutes] = clock.split(':');
  const time = `${hour % 12 || 12}${minutes === '00' ? '' : `:${minutes}`}`;
  return NAMED_CLOCKS[clock] ?? `${time} ${hour < 12 ? 'a.m.' : 'p.m.'}`;
}
