import { compareNaturally, type Piece } from '@truckload/core/model';

import type { PlanContents } from './plan-items';

function allPieces({ reports, unassigned, unplanned }: PlanContents): { piece: Piece }[] {
  return [...reports.flatMap(({ boxes }) => boxes), ...unassigned, ...unplanned];
}

/** In their natural order: 2 before 10. */
export function groupsIn(contents: PlanContents): string[] {
  return [...new Set(allPieces(contents).flatMap(({ piece }) => piece.group || []))].sort(compareNaturally);
}

/** The loads that carry any of the group, barges too, and its pieces that are on none. */
export function onlyGroup({ reports, unassigned, unplanned }: PlanContents, group: string): PlanContents {
  const isOfIt = ({ piece }: { piece: Piece }): boolean => piece.group === group;
  return {
    reports: reports.filter(({ boxes }) => boxes.some(isOfIt)),
    unassigned: unassigned.filter(isOfIt),
    unplanned: unplanned.filter(isOfIt),
  };
}
