import { requireOptionalNativeModule } from 'expo';
import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { DeviceSpeech } from './types';

const TURKISH = 'tr-TR';
/** Android 13 */
const FIRST_CONTINUOUS = 33;
const LACKS_MODEL = ['service-not-allowed', 'language-not-supported'];

// Importing the library throws where its native half is missing, as in Expo Go.
const native = requireOptionalNativeModule<typeof ExpoSpeechRecognitionModule>('ExpoSpeechRecognition');
let iphoneLacksModel = false;

export const speech: DeviceSpeech = {
  isAvailable: () => native?.isRecognitionAvailable() ?? false,

  async place() {
    // The library answers for the iPhone's own language and not for Turkish, and falls back to Apple's servers unasked.
    if (Platform.OS === 'ios') return 'either';
    const locales = await native?.getSupportedLocales({}).catch(() => null);
    return locales?.installedLocales.includes(TURKISH) ? 'device' : 'service';
  },

  async askPermission() {
    // A needless request pauses the app on Android, which would shut the lock at each dictation.
    if ((await native?.getPermissionsAsync())?.granted) return true;
    return (await native?.requestPermissionsAsync())?.granted ?? false;
  },

  listen(place, { onWords, onEnd }) {
    const onDevice = place === 'device' || (place === 'either' && !iphoneLacksModel);
    let fault: string | undefined;
    const subscriptions = [
      native?.addListener(
        'result',
        ({ results: [best], isFinal }) => best && onWords(best.transcript, isFinal),
      ),
      native?.addListener('error', ({ error }) => {
        if (place === 'either' && onDevice && LACKS_MODEL.includes(error)) iphoneLacksModel = true;
        else fault = error;
      }),
      native?.addListener('end', () => {
        for (const subscription of subscriptions) subscription?.remove();
        onEnd(fault);
      }),
    ];
    native?.start({
      lang: TURKISH,
      interimResults: true,
      maxAlternatives: 1,
      continuous: Platform.OS === 'ios' || Number(Platform.Version) >= FIRST_CONTINUOUS,
      requiresOnDeviceRecognition: onDevice,
      addsPunctuation: true,
      iosTaskHint: 'dictation',
    });
    return { stop: () => native?.stop(), abort: () => native?.abort() };
  },
};
