/** The `zIndex` of each kind of marker. A pin adds the index of its state in `PIN_STATES`. */
export const MARKER_LAYERS = {
  name: 1,
  pin: 2,
  overdueName: 9,
  position: 10,
  vertex: 11,
  selection: 12,
} as const;
