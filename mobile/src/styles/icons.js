export const CATEGORY_ICONS = {
  plumbing: "water-outline",
  electrical: "flash-outline",
  hvac: "snow-outline",
  appliance: "cube-outline",
  locks: "key-outline",
  structural: "hammer-outline",
  inspection: "clipboard-outline",
  other: "construct-outline",
};

export const TEMPLATE_ICONS = {
  air_filter: "funnel-outline",
  lock_battery: "battery-half-outline",
  inspection: "clipboard-outline",
  custom: "alarm-outline",
};
