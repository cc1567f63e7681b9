// Words that change nothing: courtesies, excuses, pleasantries and remarks on the car.
import { anyWords, phrase } from './phrases.js';

const GREETING = phrase(
  'a greeting',
  `(?:hi{1,3}|hello|hey{1,3}|helo|hiya|heya|howdy|yo|oi|dear|gday|g day|gidday|hullo|h?allo|howya|howzit|sup|kia ora|talofa|namaste|salaa?m|bonjour|ciao)(?: there| guys| team| again| all| friend| brother)?, (?:good |^)(?:morning|afternoon|evening|arvo)`,
  ['hi there', "G'day", 'good morning'],
);
const THANKS = phrase(
  'thanks or a sign-off',
  `(?:many )?(?:thanks?(?: you| u)?|thankyou|thanx|thx|thnx|thks|tks|ty|ta|cheers|chur)(?: heaps| a lot| so much| very much| again| guys| team| in advance)?,
  (?:kind |best |warm )?(?:regards|rgds), (?:yours )?sincerely`,
  ['thanks heaps', 'Kind regards'],
);
const FILLER = phrase(
  'a word that only fills or softens',
  `plea{1,3}se{1,3}, pls, plz, plse, kindly, mate, m8, legend$, champ, buddy, bud, bro, bruh, bruv, dude, darl(?:ing)?, luv, (?<=\\w )(?:love|dear|sir|madam|lah|ji|brother(?<=yes brother))$, (?<=(?:hi|yes|no|none|thanks)\\s)po, touch wood, thank (?:god|goodness), ^(?:si|ja|oui)(?= yes| no| correct), full stop, (?<!active |st |pro |model )x{1,4}$, lol, lmao, a?(?:ha){2,6}h?, hehe,
  u{1,4}h{0,2}m{1,4}, e{1,3}r{1,3}m{0,3}, h{1,2}m{1,5}, a{1,3}h{1,4}, u{1,2}h{1,3}, tbh, btw, fyi, no (?:worries|wuckas|probs?|rush|hurry), ^no (?:problem|drama)$`,
  ['erm', 'no worries mate', 'haha'],
);

/** Lower-case words without their greetings, thanks and filler. */
export const withoutCourtesy = (plain) =>
  [GREETING, THANKS, FILLER]
    .reduce((said, { regexp }) => said.replace(regexp, ''), plain)
    .replace(/\bsorry\b/g, '')
    .split(' ')
    .filter(Boolean)
    .join(' ');

const EXCUSE = phrase(
  'an apology for being slow',
  `(?:(?:so )?(?:sorry|soz|sry|apologies)(?: mate| guys)?\\s)?(?:(?:for|about|4) (?:the |my )?(?:being )?(?:late|slow|delayed|delay|wait)(?: reply| response| getting back)?|late reply|to be a (?:pain|pest|bother)|to (?:bother|keep) (?:you|u)(?: waiting)?|(?<=sorry )(?:for )?my (?:bad |poor )?(?:english|spelling|typing)|
  (?:i )?(?:was|been|ive been|got|had) (?:just )?(?:at work|working(?: non stop)?|driving|busy|asleep|away|flat out|caught up|sidetracked|distracted|in a meeting|on the phone|at the shops|sick|crook)|
  (?:i )?(?:only )?(?:just )?(?:saw|seen|seeing|missed|getting to) (?:this|your (?:text|message|msg))|(?:it )?took (?:me )?(?:so long|a while)|(?:my )?(?:phone|battery) (?:died|was (?:flat|dead)|went flat)|(?:i )?forgot to (?:reply|answer)|im back|back now)`,
  ['sorry was at work', 'Sorry for the late reply', 'sorry, just saw this'],
);

const PLEASANTRY = phrase(
  'a pleasantry, or an opening that asks nothing',
  `how (?:are|r) (?:you|u|ya)(?: going| today| doing)?, hows (?:it going|things|your day), how (?:ya|you) going, hope (?:youre|you are|all is) well, have a (?:good|great|nice|lovely) \\w{1,9},
  (?:can|could) (?:you|u)(?: guys)? help(?: me| us)?(?: out)?(?: with that)?, (?:are|r|would|(?:just )?wondering if) (?:you|u|youd|youre)(?: guys| would| are)?(?: be)? interested(?: in)?, (?:are|r) (?:you|u)(?: guys)?(?: still)? buying(?: cars)?$, is any ?(?:one|body) there, is this (?:the (?:right )?(?:number|place)|where i)(?: for| to)?, is this the car (?:buying|selling) \\w{1,9}, can i sell(?= (?:my|a|our) ),
  (?:i )?(?:saw|seen|heard|found|got|gave me) (?:(?:your|ur|the|an?|this) (?:ads?|advert|sign|flyer|number|website|post|billboard)|about you(?: guys)?)(?: (?:on|from|in|at|off)(?: an?| my| the)? \\w{2,12})?,
  (?:can|could|may) (?:i|we|you|u)(?: please| pls)? (?:get|have|give me|request|do)(?: me)? (?:an?|some) (?:quotes?|offers?|price)(?: on| for)?, (?:can|could) (?:you|u) (?:quote|sell)(?: me)?(?: on)?,
  needs a (?:good )?(?:wash|clean), (?:did|have) (?:they|those|that|it|the (?:photos|pics)) (?:come|go|get|gone) through, not really$, (?:the )?rest (?:is )?(?:no|fine|good),
  (?:a |my )?(?:friend|mate|neighbour|brother|sister|son|daughter)(?: [a-z]{2,12})??(?= gave me| told| recommended| used| said to)(?: told me about| recommended| used| gave me| said to (?:text|try))(?: you| your number| this number)?, (?:ive been|i was) told(?= (?:you|u) (?:buy|get|sell)),
  (?:hope|does|will) (?:that|this) (?:helps?|do|work), hope thats (?:ok|okay|alright|enough), (?:is|are) (?:that|these|those) (?:enough|all you need), did (?:you|u) get (?:them|those|the (?:photos|pics)),
  let me know(?: if (?:you|u) need (?:anything|any|more)(?: else| more)?| if they (?:came|come) through| how (?:you|it) go(?:es)?| what (?:you|u) think)?, look(?:ing)? forward to${anyWords(4)}, (?:talk|speak|chat) soon, will do(?! (?:it|them|that|some)), (?:much )?appreciated?(?: it)?, fingers crossed,
  never (?:sold a car|done this)(?: before)?, (?:my )?\\w{3,13} took (?:these|them|the (?:photos|pics)), (?:ignore|excuse|dont mind) the (?:dog|cat|kids|mess|dirt|dust)`,
  ['how are you', 'saw your ad on facebook', 'hope that helps', 'Will do'],
);

const REMARK = phrase(
  'a remark on the car, or on why it is for sale',
  `(?:one|1|2|two|single|first|second|2nd|only|original|sole)(?: careful| lady| previous| elderly){0,2} owners?, never (?:missed|misses|skipped|skips) a beat, (?:hasnt|has not|not) missed a beat, never let (?:me|us) down, pride and joy, nothing (?:fancy|special|flash), \\d\\d? months? (?:of )?rego(?: left)?, ex (?:uber|taxi|demo|fleet|government|govt),
  (?:dont|do not|no longer|doesnt|hardly|barely|never) (?:really )?(?:need|use|drive|uses|drives|needs)(?: it| her| the car| a car| two cars)?(?: any ?more| much| now)?$, no longer (?:needed|required),
  need (?:something|a) (?:bigger|smaller|cheaper|newer)(?: car| one)?, (?:need|want)s? (?:it gone|to (?:sell|go|get rid of|offload|upgrade|downsize)), non smok(?:er|ing), never (?:been )?(?:smoked in|off ?road|towed|thrashed|on the beach), no (?:pets|smoking|low ?ballers?|time ?wasters?|swaps?|tyre kickers),
  (?:rego|registered|regod|reg) (?:is )?(?:paid |good |valid )?(?:until|till?|to|through)(?: the)?(?: end of| next| mid)? \\S{1,12}(?: (?:20)?\\d\\d)?, (?:mostly )?stop start(?: driving| traffic)?, not (?:bad|much|many|a lot|fussed|in a (?:rush|hurry)|a (?:cent|dollar) less), serious (?:offers|buyers) only, goes hard, (?:inc(?:l|luding)?|plus) gst,
  (?:kids?|son|daughter|wife|husband|hubby|missus|partner)(?: has| have| is| are)? (?:moved out|left home|grown up|(?:wants?|says|reckons)(?! to keep)), (?:had|having) (?:a|another) (?:baby|kid|bub), (?:got|getting|have) an? (?:new|work|company|bigger) (?:car|one|ute|van|vehicle), lost my licen[cs]e, baby on the way,
  (?:time to |to )?part(?:ing)? with, dispose(?: of)?(?= (?:my|our|the) ), passing on(?= (?:my|our) ), (?:leave|leaving) (?:australia|the (?:country|state|territory)), (?:kids|children) (?:have )?(?:left|gone|grown), (?:dont|do not) need (?:the|a|such a) (?:(?:big|second) car|\\d seater),
  (?:no longer|cant|dont) drive(?: any ?more)?$, no longer driving, (?:stop|stopped|finished|give up|giving up|given up) (?:driving|caravanning|towing|travelling), what dealers (?:would|will) (?:pay|offer|give), (?:high|mid|low) \\d0s`,
  ['one careful owner', 'never missed a beat', 'rego until March 2027'],
);

const NO_DRAMAS = phrase('no dramas, unless we asked about faults', `no dramas`, ['no dramas']);

const SEEKS_APPROVAL = phrase(
  'a tag that asks whether an answer will do',
  `(?:is|would) (?:that|this) (?:be )?(?:ok|okay|alright|all right|fair|reasonable|realistic)(?: with (?:you|u))?$, (?:does that )?sounds? (?:ok|fair|reasonable|right)$`,
  ['is that ok?'],
);

export const takeExcuses = (message) => message.take(EXCUSE, 'smallTalk');

export function takeSmallTalk(message, { isAsking, question }) {
  message.take(PLEASANTRY, 'smallTalk');
  if (isAsking) message.take(REMARK, 'smallTalk');
  if (question !== 'condition') message.take(NO_DRAMAS, 'smallTalk');
  if (['odometerKm', 'askingPrice', 'photos'].includes(question)) {
    message.take(SEEKS_APPROVAL, 'smallTalk');
  }
}

export function takeCourtesy(message) {
  message.take(GREETING, 'smallTalk');
  message.take(THANKS, 'thanks');
  message.take(FILLER, 'smallTalk');
}
