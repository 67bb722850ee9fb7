import { TARGET, useColors } from '../../theme';
import type { SliderTrackProps } from './SliderTrack';

/** The browser's own slider, since the library's has no keyboard and tells no value. */
export function SliderTrack({ label, valueText, onSlide, onSettle, ...range }: SliderTrackProps) {
  const accentColor = useColors().brand;
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      {...range}
      onChange={({ currentTarget }) =>
        (currentTarget.matches(':active') ? onSlide : onSettle)(currentTarget.valueAsNumber)
      }
      onPointerUp={({ currentTarget }) => onSettle(currentTarget.valueAsNumber)}
      onTouchEnd={({ currentTarget }) => onSettle(currentTarget.valueAsNumber)}
      style={{ flex: 1, minWidth: 0, height: TARGET, margin: 0, accentColor }}
    />
  );
}
