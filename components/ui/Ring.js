import { StyleSheet, View } from 'react-native';

import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useDrainingShare } from '../../includes/hooks/useDrainingShare';
import { toneOf } from '../../includes/Palette';
import { usePalette } from '../../includes/Theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function Arc({ span, centre, radius, width, color, trackColor, testID }) {
    const share = useDrainingShare(span.start, span.end);
    const length = 2 * Math.PI * radius;
    const circle = { cx: centre, cy: centre, r: radius, strokeWidth: width, fill: 'none' };

    // An empty arc would still draw its round cap.
    const drained = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - share.get()), strokeOpacity: share.get() > 0 ? 1 : 0 }));

    return (
        <>
            <Circle {...circle} stroke={trackColor} />
            <AnimatedCircle testID={testID} {...circle} stroke={color} strokeLinecap='round' strokeDasharray={[ length, length ]} animatedProps={drained} />
        </>
    );
}

/** A ring that drains over `span`, with a thinner `innerSpan` arc when given. A span is { start, end }. */
export default function Ring({ size, tone, span, innerSpan, children }) {
    const palette = usePalette();
    const { text, fill } = toneOf(palette, tone);
    const width = Math.round(size / 18);
    const arc = { centre: size / 2, color: tone === 'calm' ? palette.primary : text, trackColor: fill };

    return (
        <View style={[ styles.ring, { width: size, height: size, padding: width * 2.4 } ]}>
            <View aria-hidden style={styles.fromTheTop}>
                <Svg width={size} height={size}>
                    <Arc testID='ring' {...arc} span={span} radius={(size - width) / 2} width={width} />
                    {innerSpan && <Arc testID='buffer-arc' {...arc} span={innerSpan} radius={size / 2 - width * 1.7} width={width / 2} />}
                </Svg>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
    fromTheTop: { position: 'absolute', top: 0, left: 0, transform: [ { rotate: '-90deg' } ] },
});
