/**
 * Each venue near a coordinate gets a cost in metres, and the lowest cost wins. The import stores
 * the terms that do not depend on the coordinate, so a change to those needs a re-import.
 */
export const RANKING = {
  /** A candidate that costs more gives no name. */
  maxCostMeters: 35,
  /** Added to the distance to the centre of an office, a workshop or a small named building. */
  secondaryPenaltyMeters: 15,
  /** A smaller polygon is ranked as a point at its centre. */
  minAreaSquareMeters: 1_000,
  /** Containment is not free, so a café a few metres away outranks the park around it. */
  areaBaseCostMeters: 12,
  /** Per unit of ln(area / minAreaSquareMeters), so the smaller of two nested areas wins. */
  areaSizeCostMeters: 1.5,
  /** Multiplies the distance from a coordinate outside an area to its edge. */
  areaDistanceFactor: 4,
  /** A home costs this plus the distance to its outline. When a home wins, there is no name. */
  homeBaseCostMeters: 22,
} as const;
