// The shape of each body type, in centimetres: x runs from nose to tail and y up from the road.
//
// size:    length, width and height        wheels: front axle, rear axle and tyre radius
// sill:    height of the body's underside  belt:   height of the windows' foot, front and rear
// nose:    height of the bonnet's edge     cowl:   where the side windows start
// outline, windows, screens (front and rear glass, seen edge on), seams, tailLamp: SVG paths
// pillars, handles: positions along the car
// rails:   roof rails or a sports bar      trayFrom: where a flat tray starts
// rugged, open, tub, boxy: black cladding, no roof, a load bed, a van's upright sides
import { convertible, coupe, hatch, sedan, suv, wagon } from './carBodies.js';
import { bus, cabChassis, peopleMover, ute, van } from './workBodies.js';

export const BODIES = {
  Bus: bus,
  'Cab Chassis': cabChassis,
  Convertible: convertible,
  Coupe: coupe,
  Hatch: hatch,
  'Light Truck': cabChassis,
  'People Mover': peopleMover,
  Sedan: sedan,
  SUV: suv,
  Ute: ute,
  Van: van,
  Wagon: wagon,
};
