import { memo, useId } from 'react';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';

/** The glow ellipses, in percent of the backdrop's width and height. */
const GLOW_SHAPES = [
  { cx: 0, cy: 0, rx: 110, ry: 50 },
  { cx: 105, cy: 38, rx: 95, ry: 45 },
];

/** Fills its parent with the theme's opaque background and glows. */
function Backdrop() {
  const { glows } = useTheme();
  const backdropId = useId();
  return (
    <Background aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          {glows.map((color, index) => (
            <RadialGradient key={color} id={`${backdropId}${index}`}>
              <Stop offset={0} stopColor={color} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {glows.map((color, index) => (
          <Ellipse
            key={color}
            {...GLOW_SHAPES[index]}
            fill={`url(#${backdropId}${index})`}
          />
        ))}
      </Svg>
    </Background>
  );
}

export default memo(Backdrop);

const Background = styled.View`
  position: absolute;
  inset: 0;
  pointer-events: none;
  background-color: ${({ theme }) => theme.colors.background};
`;
