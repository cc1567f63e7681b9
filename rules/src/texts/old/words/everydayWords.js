// Everyday words, which are never taken for a name, a suburb or part of a plate.
// Words that are also common names (Will, Mark, Sue, Young) are left out on purpose.
import { wordSet } from './wordList.js';

const EVERYDAY = wordSet(`
  a aah about above abroad absolutely accept actually add address advance advice affirmative after
  afternoon again ago agree ah ahead ahh airport all almost alone along already alright also
  always am amazing an and anon anonymous another answer any anybody anyhow anymore anyone
  anything anyway anywhere apologies app appointment appreciate approx are area arent around arvo
  as asap ask asleep at atm attach aunt australia auto available awake away awesome back bad bank
  basically be beauty because bed been before behind believe below best better between big bin bit
  bloke bloody boss bot both bother bought boyfriend brb breakfast bring bro broke broken brother
  bruh btw bud buddy bugger business busy but buy buyer by bye call came can cancel canceled
  cancelled cannot cant car care carpark cash cbd centre certainly champ change charge chat cheap
  check cheers chief church city clarify class clean close come company condition confidential
  confirm confuse confused contact cool copy correct cos cost could couldnt country course cousin
  crap ctp current currently customer cuz dad damn darl darling daughter day deal dealer
  dealership dear debt deceased decide decline definitely dentist depend detail did didnt
  different dinner disclose do doctor does doesnt done dont down drive driver driveway dude due
  dunno each early easy eh either else email end engine enough er estate etc even evening ever
  every everyone everything everywhere ex exactly excellent excuse expire explain faded fair
  family fantastic far fast father fee feel few ffs finance find fine finish firm first fit fix folks
  for forget forgot free fri friday friend from fuck full fully fun fyi garage gday get girlfriend
  give go goes gone gonna good goodbye got gotcha gotta great guess guy gym ha had haha hahaha
  half hang happy hard has hasnt have havent he heaps hear hell hello help her here hers hes hey
  hi high him his hiya hm hmm hmmm hola hold holiday home honestly hope hospital hour house how
  however hubby huh human hungry hurry husband i id idea identify idk if ignore ill im important
  in include indeed info information inner inside instead insurance interest interstate into
  invalid irrelevant is isnt issue it itll its ive jk job joke just k keen keep key kid kidding
  kind kinda kk km kms know kool lapsed last late later leave left legend legit less let like list
  listen live lmao local locate location lol look lost lot love lovely low lunch luv made mail
  make man manual many mate matter maybe me mean mechanic meet meh mention message metro middle
  might mile min mind mine minute missing missus mistake mobile moment mon monday money month more
  morning most mother move msg much mum must my myself na nah name near nearby nearly necessary
  need neg negative negotiable neighbour neither never nevermind new next nice night no nobody
  none nope normal nosy not note nothing now nowhere np number nunya nup nvm obviously odo
  odometer of off offer office oh oi ok okay oke okey okie old omg omw on once one online only ono
  oops open option or order original other our out outer outside over overseas owe own owner paid
  pal paper pardon parent partner pass pay pending people per perfect perhaps person personal
  personalised phone photo pic pick picture place plain plate please pls plus plz pm possible
  possibly postcode prefer pretty price privacy private privately prob probably problem promise
  provide put question quick quickly quite quote random rather read ready real really reason
  receive reckon refuse reg regardless regards regional register registration rego reject remember
  remote remove renew repair repeat reply reveal right righto ring robot rubbish rude run rural
  rush rwc safe said sale same sat saturday saw say scam school sec second secret see seem sell seller
  send sent seriously service shall share she shed shes shit shop shortly should show shower sick
  side since sir sister skip so sold some somebody someone something sometime somewhere son soon
  sorry sort sound spam speak spell standard start state stay still stolen stop storage stranger
  strife stuff suburb such suit sunday suppose sure surname sweet ta take talk tba tbc tbh team
  tell tentatively test text than thank thankyou thanx that thats the their them then there theres
  these they theyre thing think this tho those though thought through thursday thx til till time
  tired to today toilet told tomorrow tonight too top total totally touch town trade traffic
  transit travel trouble true trust try ttyl tuesday two txt ty type u ugh uh um umm uncle
  undecided under understand unfortunately uni unknown unless unreadable unregistered unsure until
  up update upstairs ur urgent urgently us use usually valid value various very via vin wait wanna
  want was wasnt way we wednesday week weekend weird welcome well went were weve what whatever
  whats whatsapp when whenever where wheres wherever whether which while who whoever whole whoops
  whos whose why wife with withheld without wonderful wont work workshop worries worry worth would
  wouldnt wow write wrong wtf x xx xxx ya yah yas yay yea yeah year yeh yep yes yesterday yet yo
  you youll your youre yours yup
`);

// Endings that make an English word, and that names and places rarely have.
const DERIVED = /.{3}(?:able|ible|ful|ness|ously|ately|ally|ently|antly|tion|ment|stood)$/;
const ENDINGS = ['s', 'ed', 'ing'];
const SHORTEST_STEM = 3;

/** Whether a lower-case word is an everyday one, in any of its plain forms. */
export function isEveryday(word) {
  if (EVERYDAY.has(word) || DERIVED.test(word)) return true;
  return ENDINGS.some((ending) => {
    const stem = word.slice(0, -ending.length);
    if (!word.endsWith(ending) || stem.length < SHORTEST_STEM) return false;
    return [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')].some((form) => EVERYDAY.has(form));
  });
}
