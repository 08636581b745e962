import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import playerWasm from '@lottiefiles/dotlottie-web/dotlottie-player.wasm';
import { Asset } from 'expo-asset';
import LottieView from 'lottie-react-native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LottieProps } from './types';

// The root package.json overrides the player's version: older ones need `eval`, which our pages forbid.
setWasmUrl(Asset.fromModule(playerWasm).uri);

export default function LottieWebPlayer({ source, size, still, loop = true }: LottieProps): ReactNode {
  const [loaded, setLoaded] = useState(false);
  const square = { width: size, height: size };
  return (
    <View style={square}>
      {!loaded && <View style={StyleSheet.absoluteFill}>{still}</View>}
      <LottieView
        source={source}
        autoPlay
        loop={loop}
        webStyle={square}
        onAnimationLoaded={() => setLoaded(true)}
      />
    </View>
  );
}
