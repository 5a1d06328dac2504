import { createWordSet } from '@storytelling/domain';

/** Follow a street's name, as in "Elm Street". */
export const STREET_SUFFIXES = createWordSet(`
  st street ave avenue rd road blvd boulevard dr drive ln lane ct court pl place sq square
  way terrace crescent highway hwy parkway pkwy strasse str
`);

/** Precede a street's name, as in "Calle Hidalgo". */
export const STREET_PREFIXES = createWordSet(`
  calle avenida av avda calzada paseo carrera plaza rue via viale piazza rua ul ulica
`);

/** Names of villages too, but in a longer query they describe a building or a landscape. */
export const LANDMARK_WORDS = createWordSet(`
  house home farm ranch church school college university hospital station hotel cemetery airport
  park beach lake river island bay valley mountain canyon bridge tower north south east west
  casa iglesia escuela playa rancho parque isla lago rio centro norte sur
`);

/** Say what kind of place a name is, and may be left out. */
export const PLACE_TYPE_WORDS = createWordSet(`
  city town village county state province region district township parish oblast downtown
  ciudad pueblo condado estado provincia municipio departamento
`);

/** Link names. Several are also state codes, so they may be left out only before another word. */
export const CONNECTOR_WORDS = createWordSet(`
  in at near outside of the co now formerly en cerca de del hoy
`);
