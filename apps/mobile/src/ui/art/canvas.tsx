import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../tokens';

export interface Paints {
  /** Gold leaf. A gradient needs an area, so a lone straight line takes `colors.gold`. */
  foil: string;
  /** Violet light that fades to nothing at its edge. */
  glow: string;
  /** A prefix for the drawing's own ids. On the web, ids are shared by the whole page. */
  id: string;
}

interface CanvasProps {
  /** The drawing's own coordinates. */
  box: [width: number, height: number];
  /** Left out, the drawing covers its parent. */
  width?: number;
  anchor?: 'xMidYMin' | 'xMidYMid' | 'xMidYMax' | 'xMaxYMax';
  children: (paints: Paints) => ReactNode;
}

const useSvgId = (): string => useId().replace(/\W/g, '');

/** A decorative drawing, hidden from screen readers. */
export function Canvas({ box, width, anchor = 'xMidYMid', children }: CanvasProps): ReactNode {
  const id = useSvgId();
  const frame = width ? { width, height: (width * box[1]) / box[0] } : StyleSheet.absoluteFill;
  return (
    <View aria-hidden style={[frame, styles.inert]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${box.join(' ')}`}
        preserveAspectRatio={`${anchor} slice`}
      >
        <Defs>
          <LinearGradient id={`${id}foil`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.goldLight} />
            <Stop offset="0.5" stopColor={colors.gold} />
            <Stop offset="1" stopColor={colors.goldDeep} />
          </LinearGradient>
          <RadialGradient id={`${id}glow`}>
            <Stop offset="0" stopColor="#7A4FD6" stopOpacity={0.75} />
            <Stop offset="0.5" stopColor={colors.violet} stopOpacity={0.4} />
            <Stop offset="1" stopColor={colors.violet} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {children({ foil: `url(#${id}foil)`, glow: `url(#${id}glow)`, id })}
      </Svg>
    </View>
  );
}

/** A top-to-bottom gradient behind its siblings. The parent clips it with `overflow: 'hidden'`. */
export function Wash({ from, to }: { from: string; to: string }): ReactNode {
  const id = useSvgId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={from} />
            <Stop offset="1" stopColor={to} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
