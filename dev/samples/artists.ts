/** The sample catalogue's artists and album titles. All are invented. */

export const DISCOGRAPHIES: Record<string, string[]> = {
  'Ansel Grey': ['Rent Is Due', 'Laundromat Gospel', 'Porchlight', 'A Long Way From Broke'],
  'Bex Monarch': ['Crown Moulding', 'Soft Power', 'Heiress to Nothing'],
  'CA$PER Vale': ['Ghost Money', 'Invisible Ink', 'Dead Presidents Club'],
  'Dune Okafor': ['Harmattan', 'Lagos to Lewisham', 'Carry-On Only'],
  'Eastside Almanac': ['Forecast', 'First Frost', 'The Long Harvest', 'Leap Year'],
  'Fable Quinn': ['Tall Tales', 'Moral of the Story', 'Wolf at the Door'],
  'Gutter Choir': ['Hymns for the Evicted', 'Second Collection', 'Amen Corner'],
  'Halcyon Dre': ['Poolside Economics', 'Shade', 'Vacancy'],
  'Ivy Okoye': ['Climbing Season', 'Greenhouse', 'Roots & Rent Control'],
  'Juno Sable': ['Low Orbit', 'Re-Entry', 'Mission Creep'],
  'Kid Meridian': ['High Noon', 'Jet Lag Diaries', 'Daylight Robbery'],
  Lázaro: ['Segunda Vida', 'Corazón de Concreto', 'Azotea'],
  'Mister Vellum': ['Marginalia', 'First Edition', 'Out of Print', 'Footnotes'],
  'Nia Tempo': ['92 BPM', 'Swing Vote', 'Rests Count Too'],
  'Otis Fuse': ['Short Circuit', 'Live Wire', 'Blackout Summer'],
  'Paper Tigers': ['Origami Warfare', 'Fold', 'Endangered'],
  'Quiet Riq': ['Inside Voice', 'Noise Complaint', 'Hush Fund'],
  'Rue Calloway': ['Velvet Alibi', 'Witness Stand', 'Double Jeopardy'],
  'Saint Ferris': ['County Fair', 'View From the Top Car', 'Closed for Winter'],
  'Tall Wendell': ['Ceiling Fan', 'Legroom', 'Big & Tall'],
  Umber: ['Earth Tones', 'Kiln', 'Red Clay Radio'],
  'Vesper Lyle': ['After Hours Pharmacy', '3:33', 'Insomnia Tax'],
  'Wrench & Ratchet': ['Chop Shop', 'Spare Parts', 'Torque'],
  'Yuki 雪': ['夜行バス', 'Snow Day', 'Vending Machine Dreams'],
  'Zeke Marrow': ['Bone Deep', 'Stock', 'X-Ray Vision'],
  'DJ Cold Brew': ['Free Refills', 'Grounds for Appeal', 'Decaf Is a Lie'],
};

export const TRACK_TITLES =
  `Corner Store Oracle|No Cosigner|Blue Hour|Two Jobs|Mama's Landline|Gold Tooth|Overdraft|
  Sunday Shoes|Fire Escape|Layaway|Glass Jaw|Block Party Permit|Cheap Seats|Paper Route|Stoop Kids|Static|
  Bad Reception|Open Tab|Penthouse Dreams|Ten Toes|Side Door|Curfew|Heavy Rotation|Small Claims|Burner|
  Hand-Me-Downs|Cold Plate|Free Throws|Night Shift|Loose Change|Pay Stub|Detour|Old Number|Tinted|
  Barbershop Court|Hydrant|First of the Month|Long Division|Speed Bumps|Good China|Windowsill|Receipts|
  Box Fan|Brick by Brick|Pilot Light|Dial Tone|Home Team|Spare Key|Rain Check|Sirens & Crickets|Last Call|
  Deposit|Visiting Hours|Chain Link|Underpass|Plastic on the Couch|Growth Spurt|Left on Read|Jumper Cables|
  Rooftop Sermon|Grandfather Clause|Cash Only|Yellow Light|Basement Tapes|Thin Walls|Honor Roll|Scar Tissue|
  Moving Day|Victory Lap Dance|The Usual|Salt|Fourth Quarter|Heirloom|Wrong Exit|Parking Lot Opera|Echoes`
    .split('|')
    .map((title) => title.trim());

export const SKIT_TITLES = [
  'Voicemail (Skit)',
  'Drive-Thru (Skit)',
  'Intermission (Interlude)',
  'Radio Call-In (Skit)',
  "Auntie's Interlude",
];
