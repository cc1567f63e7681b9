// Everyday words, which are never taken for a name, a suburb or part of a plate.
// Words that are also common names (Will, Mark, Sue, Young) are left out on purpose.
import { wordSet } from './wordList.js';

const EVERYDAY = wordSet(`
  a about above abroad absolutely accept actually add address advance advice afternoon after again
  ago agree ah ahead airport all almost alone along already alright also always am amazing an and
  anon anonymous another answer any anybody anymore anyone anything anyway anywhere app apologies
  appreciate approx are area arent around arvo as asap ask at atm attach aunt australia auto
  available away awesome back bad bank basically be beauty because bed been before behind believe
  below best better between big bit bloke bloody boss bot both bother bought boyfriend brb bring
  bro broke broken brother bruh btw bud buddy bugger business busy but buy buyer by bye call came
  can cancel cannot cant car care cash cbd centre certainly champ change charge chat cheap check
  cheers chief city class clean close come company condition confidential confirm confuse contact
  cool correct cos cost could couldnt country course cousin current currently customer cuz dad damn
  darl darling daughter day deal dealer dealership dear deceased decide decline definitely depend
  detail did didnt different disclose do doctor doe does doesnt done dont down drive driveway
  driver dude due dunno each early easy eh either else email end engine enough er estate etc even
  evening ever every everyone everything everywhere ex exactly excellent excuse expire fair family
  fantastic far fast father fee feel few ffs finance find fine finish firm first fix folks for
  forget forgot free friday friend from fuck full fully fun fyi garage gday get girlfriend give go
  goes gone gonna good goodbye got gotta great guess guy gym ha had haha hahaha half hang happy
  hard has hasnt have havent he heaps hear hell hello help her here hers hes hey hi high him his
  hiya hm hmm hmmm hold holiday home honestly hope hospital hour house how however hubby huh human
  hurry husband i id idea idk if ill im important in info information inner inside instead
  insurance interest interstate into invalid irrelevant is isnt issue it itll its ive jk job joke
  just k keen keep key kid kidding kind kinda kk km kms know last late later leave left legend
  legit less let like list listen live lmao local locate location lol look lost lot love lovely low
  luv made mail make man manual many mate matter maybe me mean mechanic meet message metro middle
  might mile min mind mine minute missus mistake mobile moment monday money month more morning most
  mother move msg much mum must my myself na nah name near nearby nearly necessary need neg
  negotiable neighbour neither never nevermind new next nice night no nobody none nope normal not
  nothing now nowhere number nunya nup nvm obviously odo odometer of off offer office oh oi ok okay
  old omg on once one online only ono oops open option or order other our out outer outside over
  overseas owe own owner paid pal paper pardon parent partner pass pay people per perfect perhaps
  person personal personalised phone photo pic pick picture place plate please pls plus plz pm
  possible possibly postcode prefer pretty price privacy private privately probably problem prob
  promise provide put question quick quickly quite quote rather read ready real really reason
  receive reckon refuse reg regards regional register registration rego remember remote remove
  renew repair repeat reply right righto ring robot rubbish run rural rush rwc safe said sale same
  saturday saw say scam school sec second secret see seem sell seller send sent seriously service
  shall share she shed shes shit shop shortly should show sick side since sir sister skip so sold
  some somebody someone something sometime somewhere son soon sorry sort sound spam speak spell
  start state stay still stop storage stuff suburb such suit sunday suppose sure surname sweet ta
  take talk tba tbc tbh team tell tentatively test text than thank thankyou thanx that thats the
  their them then there theres these they theyre thing think this tho those though thought through
  thursday thx til till time to today told tomorrow tonight too top total totally touch town trade
  traffic transit travel trouble true trust try tuesday two txt type u ugh uh um umm uncle undecided
  under understand unfortunately uni unknown unless unregistered unsure until up update upstairs ur
  urgent urgently us use usually value various very via vin wait wanna want was wasnt way we
  wednesday week weekend weird welcome well went were weve what whatever whats when whenever where
  wheres wherever whether which while who whoever whole whoops whos whose why wife with withheld
  without wonderful wont work workshop worries worry worth would wouldnt wow write wrong wtf x xx
  xxx ya yay yea yeah year yeh yep yes yesterday yet yo you youll your youre yours yup
`);

const ENDINGS = ['s', 'ed', 'ing'];
const SHORTEST_STEM = 3;

/** Whether a lower-case word is an everyday one, in any of its plain forms. */
export function isEveryday(word) {
  if (EVERYDAY.has(word)) return true;
  return ENDINGS.some((ending) => {
    const stem = word.slice(0, -ending.length);
    if (!word.endsWith(ending) || stem.length < SHORTEST_STEM) return false;
    return [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')].some((form) => EVERYDAY.has(form));
  });
}
