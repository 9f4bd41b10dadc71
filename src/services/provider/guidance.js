// The budget figures are planning estimates, not published rates. A room's
// range is its bracket's living-room range times both budgetFactor values.

export const ROOM_GUIDANCE = {
  'living room': {
    budgetFactor: 1,
    advice:
      'Build one conversation group around the focal point, with the front legs on a rug and art centered at 57–60 in.',
  },
  bedroom: {
    budgetFactor: 0.45,
    advice:
      'Show that a full or queen bed fits with access on both sides. Keep to one purpose and leave the closet clear.',
  },
  'primary bedroom': {
    budgetFactor: 0.8,
    advice:
      'Center the largest bed that fits on the main wall, with matching nightstands, paired lamps and layered neutral bedding. Add a seat only if space remains.',
  },
  kitchen: {
    budgetFactor: 0.25,
    advice:
      'Show counter space and storage. Clear the surfaces, add at most three small groups of props, and use stools only where there is an overhang.',
  },
  'dining room': {
    budgetFactor: 0.6,
    advice:
      'Center the table under the light with 36 in around it. Show the seat count, and use one low centerpiece instead of place settings.',
  },
  bathroom: {
    budgetFactor: 0.15,
    advice:
      'Cleanliness matters most. Remove toiletries and mats, add white towels, and check grout, caulk, glass and mirror reflections.',
  },
  'home office': {
    budgetFactor: 0.45,
    advice:
      'Show a working desk with daylight from the side, a task lamp and a tidy wall for video calls. Put away cords and papers.',
  },
  "children's room": {
    budgetFactor: 0.45,
    advice:
      'Show open floor and storage with a twin bed and calm colors. Remove names and photos, anchor tall furniture, and describe the room, never who should use it.',
  },
  entryway: {
    budgetFactor: 0.2,
    advice:
      'Keep the door swing and the view into the home clear. Use one shallow console or bench, a mirror and warm light.',
  },
  'outdoor/patio': {
    budgetFactor: 0.5,
    advice:
      'Present it as another room: one dining or lounge zone facing the best view, weatherproof pieces, clean surfaces and healthy plants.',
  },
};

export const LISTING_GUIDANCE = {
  sale: {
    audience: 'buyer',
    budgetFactor: 1,
    advice:
      'Remove personal items and show size, light and purpose. Staging is temporary: borrow, rent or buy inexpensively.',
  },
  rent: {
    audience: 'renter',
    budgetFactor: 0.6,
    advice:
      'Aim for clean and bright, with portable props that can be reused at the next vacancy. Do not imply that the home comes furnished.',
  },
  'short-term rental': {
    audience: 'guest',
    budgetFactor: 2.5,
    advice:
      'Everything is bought and stays, so choose durable, washable, fully usable pieces and one memorable feature. Photos must match the stay.',
  },
  'luxury sale': {
    audience: 'buyer',
    budgetFactor: 1.5,
    advice:
      'Use fewer, larger pieces and real art from a professional rental. Defer to the architecture and views, and consider a twilight photo.',
  },
  'commercial lease': {
    audience: 'business tenant',
    budgetFactor: 1.1,
    advice:
      'Stage one demonstration area for reception, work, meetings or breaks in place of any residential use above, with clear routes. Make no zoning, capacity or ADA claims.',
  },
  'new construction': {
    audience: 'buyer',
    budgetFactor: 1.25,
    advice:
      'Add scale and warmth as in a model home, on a longer rental. Leave the finishes as built, and keep upgrades distinct from standard features.',
  },
};

export const BRACKET_GUIDANCE = {
  entry: {
    occupiedRangeUsd: [100, 400],
    vacantRangeUsd: [500, 1100],
    advice:
      'Rely on cleaning, light and rearranging. Add a few budget-store pieces that prove the space is practical.',
  },
  mid: {
    occupiedRangeUsd: [200, 700],
    vacantRangeUsd: [800, 1800],
    advice:
      'Aim for a coordinated, move-in-ready look with mainstream retail pieces and fresh textiles.',
  },
  upper: {
    occupiedRangeUsd: [400, 1200],
    vacantRangeUsd: [1500, 3200],
    advice:
      'Use natural materials, layered lighting and full-scale art, so that the furnishings match the finishes.',
  },
  luxury: {
    occupiedRangeUsd: [800, 2500],
    vacantRangeUsd: [2800, 6000],
    advice:
      'Use designer-grade furniture, tailored textiles and one statement piece, installed by a professional stager.',
  },
  ultra: {
    occupiedRangeUsd: [1500, 5000],
    vacantRangeUsd: [5000, 15000],
    advice:
      'Use collectible or custom pieces and gallery art with restraint, to the standard of an editorial photo shoot.',
  },
};
