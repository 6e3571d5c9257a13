import { foldText } from "./text";

// The first rule that matches wins, so a specific phrase precedes the words that it contains:
// "water heater" is plumbing although "heater" is HVAC, and "door lock" is locks, not structural.
const KEYWORD_RULES = [
  ["inspection", "inspect|inspection|inspector|walk ?through|safety (check|certificate)|eicr"],
  ["plumbing", "water heater|hot water|tankless|(tap|faucet) washer|shower door"],
  ["electrical", "ceiling fan|exhaust fan|door ?bell|(smoke|co|monoxide|fire) (alarm|detector)"],
  ["locks", "lock|locksmith|lockout|lockbox|deadbolt|re ?key|key|keypad|latch|door ?knob"],
  [
    "appliance",
    "appliance|dishwasher|fridge|refrigerator|freezer|ice ?maker|oven|stove|range|cooker|" +
      "cooktop|hob|microwave|washer|washing machine|dryer|garbage disposal",
  ],
  [
    "hvac",
    "hvac|ac|a c|air ?con|air condition(er)?|air filter|furnace|boiler|heat|heater|cooling|" +
      "thermostat|radiator|duct|ductwork|condenser|compressor|mini ?split|refrigerant|blower",
  ],
  ["structural", "roof|roofer|shingle|gutter|downspout|chimney|foundation|skylight"],
  [
    "plumbing",
    "plumb|plumber|faucet|tap|toilet|sink|drain|pipe|leak|leaky|shower|tub|bathtub|sewer|" +
      "septic|sump|(un)?clog(ged)?|valve|spigot|hose bib|water (line|main|pressure|softener)",
  ],
  [
    "electrical",
    "electric|electrical|electrician|outlet|socket|gfci|breaker|fuse|(re)?wir(e|ed|ing)|" +
      "switch|dimmer|light|lamp|(light)?bulb",
  ],
  [
    "structural",
    "structural|drywall|plaster|wall|ceiling|floor|subfloor|window|door|siding|deck|porch|" +
      "fence|stair|railing|handrail|brick|masonry|concrete|joist|beam|carpentry",
  ],
].map(([category, keywords]) => ({
  category,
  pattern: new RegExp(` (${keywords})(s|es|ed|ing)? `),
}));

/** Returns the category that the words of a title or source category suggest, or null. */
export function inferCategory(text) {
  const words = ` ${foldText(text).replace(/[^a-z0-9]+/g, " ")} `;
  return KEYWORD_RULES.find(({ pattern }) => pattern.test(words))?.category ?? null;
}
