import type { Concept } from '../../lexicon/concept.ts';
import { lineageOf } from '../../lexicon/lexicon.ts';

/** On each line, the labels of kinds that an owner and a notice may each pick for one and the same thing. */
export const FAMILIES = `
crib,bassinet,baby lounger,playpen,baby bouncer,baby swing,nursing pillow,crib bumper,mattress,pillow,cushion
toddler tower,ladder,chair,high chair
stroller,child car seat,baby carrier
baby walker,baby jumper,ride-on toy,tricycle,kick scooter,bicycle,hoverboard,motorcycle
pacifier,soother holder,teether
baby bottle,sippy cup,tumbler,mug
lamp,light bulb,lighting chain,night light,table lamp,flashlight,projector,decoration
charger,travel adaptor,usb cable,extension cord,electrical socket,power cord,transformer
battery,power bank,power station,jump starter,charger
heater,fireplace,fire pit,electric fan
electric blanket,heated seat cushion,water-heated mat,heating pad,hand warmer,hot water bottle,blanket
humidifier,diffuser,air purifier,dehumidifier,air freshener
kettle,coffee maker,teapot
oven,toaster,air fryer,deep fryer,microwave,stove,grill,waffle maker,electric cooking appliance
rice cooker,pressure cooker,slow cooker,saucepan,frying pan
hair dryer,hair straightener
shaver,hair clipper,epilator
vacuum cleaner,steam cleaner,steam iron
cleaning product,detergent,bleach,disinfectant,drain cleaner
glue,paint,paint thinner,car polish
dresser,wardrobe,bookcase,nightstand
hoodie,sweatshirt,sweater,t-shirt,shirt,jacket,coat,down jacket,tracksuit,children's clothing,bodysuit,trousers,dress
pajamas,bathrobe,underwear,children's clothing,baby sleeping bag
bread,bagel,cake,muffin,donut,pie,pastry,waffle,brownie,cookie
snack,cookie,cracker,potato chips,popcorn,pretzel,protein bar
granola,cereal,oatmeal
chocolate,candy,gummy,marshmallow,snack
sauce,dip,salsa,dressing,hummus,tahini,mayonnaise,mustard,spice,curry
ready meal,sandwich,salad,burrito,dumpling,sushi,kimbap
ham,sausage,bacon,jerky,pork,beef
ramen,noodles,pasta
`
  .trim()
  .split('\n')
  .map((line) => line.split(','));

const isIn = (family: string[], kind: Concept): boolean =>
  lineageOf(kind).some(({ label }) => family.includes(label.en));

export function areOfOneFamily(kind: Concept, other: Concept): boolean {
  return FAMILIES.some((family) => isIn(family, kind) && isIn(family, other));
}
