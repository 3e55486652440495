import type { ReactNode } from 'react';
import { AppText } from '../../components/common';
import type { MapPin } from '../../types/map';
import { projectPoint, type Camera, type Frame } from './camera';
import { LOCALITIES } from './localities';

const LABEL_WIDTH = 120;
const LABEL_HEIGHT = 16;
const PIN_SIZE = 40;
/** Moves a label below the marker of the locality's homes. */
const LABEL_OFFSET = 36;

interface Position {
  left: number;
  top: number;
}

interface Label extends Position {
  name: string;
}

interface LocalityLabelsProps {
  camera: Camera;
  frame: Frame;
  pins: MapPin[];
}

function isInFrame({ left, top }: Position, frame: Frame): boolean {
  return left > 0 && left < frame.width && top > frame.top && top < frame.top + frame.height;
}

/** True if `label` overlaps a box of `width` and `height` around any of `centers`. */
function hasOverlap(label: Label, centers: Position[], width: number, height: number): boolean {
  return centers.some(
    ({ left, top }) =>
      Math.abs(label.left - left) < (LABEL_WIDTH + width) / 2 &&
      Math.abs(label.top - top) < (LABEL_HEIGHT + height) / 2
  );
}

function listVisibleLabels({ camera, frame, pins }: LocalityLabelsProps): Label[] {
  const pinPositions = pins.map(({ point }) => projectPoint(point, camera, frame));
  const labels: Label[] = [];
  for (const locality of LOCALITIES) {
    const { left, top } = projectPoint(locality, camera, frame);
    const label = { name: locality.name, left, top: top + LABEL_OFFSET };
    const isCovered =
      hasOverlap(label, labels, LABEL_WIDTH, LABEL_HEIGHT) ||
      hasOverlap(label, pinPositions, PIN_SIZE, PIN_SIZE);
    if (isInFrame(label, frame) && !isCovered) labels.push(label);
  }
  return labels;
}

export function LocalityLabels(props: LocalityLabelsProps): ReactNode {
  return listVisibleLabels(props).map(({ name, left, top }) => (
    <AppText
      key={name}
      aria-hidden
      allowFontScaling={false}
      variant="micro"
      color="textSecondary"
      style={{ top: top - LABEL_HEIGHT / 2, left: left - LABEL_WIDTH, width: 2 * LABEL_WIDTH }}
      className="absolute select-none text-center uppercase tracking-wide">
      {name}
    </AppText>
  ));
}
