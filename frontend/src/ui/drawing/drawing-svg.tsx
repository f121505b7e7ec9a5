import type { Drawing, Shape } from '@truckload/core/drawing';
import { memo, type ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import { fontFamily } from '../theme';
import { SCREEN_PALETTE } from './palette';

/** Lighting a piece or moving one leaves most paths as they were. */
const InkedPath = memo(function InkedPath({ role, d }: { role: Shape['role']; d: string }): ReactElement {
  const { fill = 'none', stroke, strokeWidth = 1, dash } = SCREEN_PALETTE[role];
  return <Path d={d} fill={fill} stroke={stroke} strokeWidth={strokeWidth} strokeDasharray={dash} />;
});

function renderShape(shape: Shape, key: string, fontSize: number): ReactElement {
  if (shape.kind === 'path') return <InkedPath key={key} role={shape.role} d={shape.d} />;
  const { fill, bold } = SCREEN_PALETTE[shape.role];
  return (
    <Text
      key={key}
      x={shape.x}
      y={shape.baseline}
      textAnchor={shape.anchor}
      fill={fill}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fontWeight={bold ? '700' : '400'}
    >
      {shape.text}
    </Text>
  );
}

/**
 * Which shapes may take each other's element. On iOS a path keeps a dash or a stroke width that its new
 * props leave out, so dashed paths are kept apart, and every path is given a width.
 */
function familyOf({ kind, role }: Shape): 'path' | 'dashed' | 'text' {
  return kind === 'path' && SCREEN_PALETTE[role].dash ? 'dashed' : kind;
}

/** A drawing at its own size, or stretched to its parent. It takes no touches. */
export function DrawingSvg({ drawing, stretch }: { drawing: Drawing; stretch?: boolean }): ReactElement {
  const { width, height, shapes, fontSize } = drawing;
  // Counted by family, so that one more piece in view does not turn every later path into a text and back.
  const counts = { path: 0, dashed: 0, text: 0 };
  return (
    <Svg
      width={stretch ? '100%' : width}
      height={stretch ? '100%' : height}
      viewBox={`0 0 ${width} ${height}`}
      style={{ pointerEvents: 'none' }}
    >
      {shapes.map((shape) => {
        const family = familyOf(shape);
        return renderShape(shape, `${family}${counts[family]++}`, fontSize);
      })}
    </Svg>
  );
}
