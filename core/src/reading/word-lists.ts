const setOf = (words: string) => new Set(words.trim().split(/\s+/));

/** They grade an ingredient without making it another. */
export const QUALIFIERS = setOf(`
  organic organically certified pure natural virgin extra raw unrefined refined cold pressed
  expeller wildcrafted wild fair trade fairtrade usp nf bp nano non gmo purified deionized
  distilled demineralized filtered bio essential micronized`);

export const PLANT_PARTS = setOf(`
  leaf leaves flower flowers fruit seed seeds root stem callus bark wood peel branch herb rhizome
  bud sprout twig shell bulb kernel bran germ tuber needle nut pulp husk shoot pericarp stalk
  seedcake seedcoat mycelium meristem cell culture fruiting body berry bean petal blossom cone
  vine thallus whole plant aerial parts pod rind pit grain straw gall heartwood pollen tree
  sclerotium ferment lees calyx thorn spike stigma silk leafstalk fruits roots`);

export const PLANT_FORMS = setOf(`
  extract oil powder water juice butter wax cera gum resin flour starch meal sap distillate
  absolute unsaponifiables filtrate protein sterols oleoresin balsam infusion lysate fiber ash pectin nectar hydrosol tincture`);

/** Forms that may follow another, as in "Leaf Juice Powder". */
export const FURTHER_FORMS = setOf('extract powder unsaponifiables filtrate oil');

/** They end a word that changes what follows it. */
export const MODIFIER_ENDING = /(?:yl|ed|ic|ium|oxy|eth|ylene)$/;

/** They end the name of something made from the ingredients named before them. */
export const COMPOUND_ENDING =
  /(?:polymer|esters?|ferment|filtrate|lysate|glycerides?|amides?|ether|complex|conjugate|product|media)$/;

/** They turn the name beside them into a remark: "lanolin-free", "coconut oil derived". */
export const REMARK_WORDS = setOf('free frei derived based scented infused alternative substitute');

/** They introduce ingredients that a sentence only mentions. */
export const LEAD_INS = setOf(`
  with contains contain containing including includes like from features featuring avec mit con
  contient contiene enthalt`);

/** They give away pack text, however short it is. */
export const PACK_WORDS = new Set([
  ...REMARK_WORDS,
  ...LEAD_INS,
  ...setOf(`
    in by for to use apply avoid keep store rinse manufactured distributed tested external
    directions direction warning warnings caution note please see visit www com ltd inc llc gmbh
    ml oz fl net wt batch lot exp spf purpose sunscreen sunscreens dermatologically recycle
    recyclable packaging questions`),
]);

/** Words of sentences and of pack text, which no ingredient's name holds. */
export const PROSE_WORDS = new Set([
  ...PACK_WORDS,
  ...setOf(`
    the this that these those is are was be been has have it its on at as or if not your you our
    we all can will when while which into onto than then only also other more most used using uses
    massage helps help provides protects made formulated contact eyes face hands hair reach
    children daily product products ingredient ingredients skin cream lotion serum moisturiser
    moisturizer cleanser shampoo formula
    les des pour sur dans une est pas par aux peau yeux fabrique
    los las para por del que una piel uso ojos hecho fabricado modo sin
    der die das fur von bei nicht auf haut anwendung hergestellt
    per della pelle het voor met van`),
]);

/** They head a part of one list, where other titles head another product's. */
export const SUBHEADINGS = setOf(`
  fragrance parfum allergens preservatives preservative colorants colors pigments organic`);
