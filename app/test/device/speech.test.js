import { NativeModules } from 'react-native';
import { isAndroid, pass, voice } from './native/modules';
import { speech } from '../../device/speech';

const engine = NativeModules.TextToSpeech;

afterEach(async () => {
  await speech.stop();
  await pass(60);
  voice.said.length = 0;
});

test('it speaks British English over ducked audio, after words that can be clipped', async () => {
  await speech.say('ULEZ in 500 metres.');
  expect(voice.said).toEqual(['Heads up. ULEZ in 500 metres.']);
  expect(engine.setDefaultLanguage).toHaveBeenCalledWith('en-GB');
  expect(engine.setDucking).toHaveBeenCalledWith(true);
  expect(engine.setIgnoreSilentSwitch.mock.calls).toEqual(
    isAndroid ? [] : [['ignore']],
  );
});

test('a second warning waits for the first, and needs no lead-in', async () => {
  speech.say('One.');
  speech.say('Two.');
  await pass(2);
  expect(voice.said).toEqual(['Heads up. One.']);
  voice.finish();
  await pass();
  expect(voice.said).toEqual(['Heads up. One.', 'Two.']);
});

test('stopping drops what is waiting', async () => {
  await speech.say('One.');
  await Promise.all([speech.say('Two.'), speech.stop()]);
  expect(voice.said).toEqual(['Heads up. One.']);
});

test('speech that never ends does not block the next', async () => {
  speech.say('One.');
  speech.say('Two.');
  await pass(26);
  expect(voice.said.at(-1)).toBe('Heads up. Two.');
});

test('a phone with no British voice still speaks', async () => {
  engine.setDefaultLanguage.mockRejectedValueOnce(new Error('No language'));
  await speech.say('One.');
  expect(voice.said).toHaveLength(1);
});

test('a refusal during a phone call is reported, and the next warning is spoken', async () => {
  engine.speak.mockRejectedValueOnce(new Error('No audio focus'));
  await expect(speech.say('One.')).rejects.toThrow('No audio focus');
  await speech.say('Two.');
  expect(voice.said).toEqual(['Heads up. Two.']);
});
