/** Lengths are in points. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { field: 12, card: 16, panel: 24, capsule: 26 } as const;

/** Control heights are minimums: controls grow with their text. */
export const sizes = {
  touchTarget: 48,
  control: 52,
  icon: 22,
  smallIcon: 16,
  tabBar: 56,
  contentMaxWidth: 640,
  panelWidth: 380,
  messageMaxWidth: 320,
} as const;

export const breakpoints = {
  wideWidth: 768,
  shortHeight: 700,
  /** Below this, Home's heading and Sign-in's heart give way to the controls. */
  compactHeight: 740,
  largeFontScale: 1.3,
  hugeFontScale: 1.6,
} as const;

export const durationsMs = {
  press: 100,
  fade: 180,
  panel: 300,
  camera: 600,
  trace: 900,
  traceStagger: 80,
  doubleTap: 300,
  skeletonDelay: 200,
  toast: 4000,
} as const;

export const pressedScale = 0.97;

export const floatingShadow = '0 4px 16px rgba(0, 0, 0, 0.12)';
