// Everyday words. None is taken for a name, a suburb or a plate without good cause.
import { wordSet } from '../phrases.js';

/** A clause of these alone says nothing that anybody must act on. */
const GLUE = wordSet(`
  a about actually after again ah all along already alright alrighty also am an and anyhow anyway
  anyways apart apologies approx are around as at atm aw awesome back be beaut beauty been being bit
  both brilliant but by bye can champion cheers cool copy course currently day do does done down
  easy eh ello else enough even exactly excellent except fab fair fantastic fellas fine folks for
  from get go goes going good goodo got gotcha great guess guys ha had has have he her here heres
  him his honestly how i id if ill im in indeed is it itll its ive just k kk know let lets like look
  looks lot love lovely madam me mister much my nice night noted now of off oh ok okay okey okie on
  one ones oops or otherwise our out perfect pretty quite r really reckon right righto righty ripper
  roger say see she shes should sir so some soon sorry sorted sounds soz sry still such super sure
  sweet than that thats the their them then there theres these they thing things think this tho
  those though to today too u understood up ur us very wait was way we weekend welcome well were
  weve what whoops will with wonderful would wow x ya yay yea yeah yeh yep yes you your youre yours
  yup
`);

/** With these, sellers frame an answer, praise the car and say why it is going. */
const CAR_TALK = wordSet(`
  4wd 4x4 able abot absolutely abt ac accessories actual ad adelaide adult advertise afternoon age
  ages ago aim aiming air aircon alloy alloys almost always amazing android angles any anymore
  anything apple appraisal appreciate approximately apr april aprox arb asap ask askin asking askng
  attached aug august aunt aunty australia average away awd awning baby back bali ballpark bang bar
  barely bars based basically battery bay beach beast beautiful beautifully because before believe
  beloved belt best better between big bigger bike bloody bluetooth boat body book books boot bottom
  bought bout box brakes brand brisbane bub bucks bugger built bull bullbar bump bus buy buying
  camera camper camping canada canberra canopy caps car caravan caravanning care cared careful
  carpark carparks carplay carport cars carsales cash cent certainly change changed chasin chasing
  chassis cheap cheaper check checked china chuck chuffed church circa city clean cleaned clicked
  clicks climbing clock close clutch coast cold collecting color colour come comes comfortable comfy
  coming commute commuting company con cond condition control correct correction cos cost costs
  could counting country couple cover coz cruise cruiser current custom cuz daily dark darwin dash
  dashcam deal dealer dealers dealership dec december decent definitely detailed details dial dinner
  dirty dog dogs dollars door doors dot double downsize downsizing drawers dream drive driven driver
  drives driveway driving drop drove dual due during dust dusty economical electric emigrating
  engine england enquire enquiring enquiry especially estimate etc europe ev ever every everything
  exact excuse expecting extra extras facebook factory fair faithful family fancy farm fast feb
  february few figure finally find firm first fit fitted five flat flexible flog floggin flogging
  flyer folks follow footy found four freeway fresh fridge friend front fruit fuel full fully fun
  fussy garage garaged gas gathering gem genuine gets gettin getting gimme girl give given glove
  glovebox gone google gotta gps grabs grand grandad grandkids grandma grandpa grew growing guess
  guessing gumtree guy half hand handy happy hardly hatch hate head heaps heard heated help heres
  hey high highway history hit hobart holiday holidays home hope hopefully hopin hoping hot house
  idea ideal ideally immaculate inc included includes including india info inside interested
  interior interstate into ireland ish jan january job jul july jun june keen kept key keys kicking
  kid kids kilometer kilometers kilometre kilometres kilos kind kinda kit klms km kms ks lady last
  late lately latest least leather leaving less lift light lighting lights lil line list listed
  listing little live lives located log logbook logbooks london long looked lookin looking lots love
  loved lovely low lower lowest luck lunch made mags main mainly maintained major make mar march
  mark market marketplace mate mates mats max may maybe mechanic mechanically melbourne memory
  mentioned mid migrating mileage min mind mine minimum minor mint miss missus model moment month
  months moon more morning most mostly motor move moved moving myself nan nanna nans nav near
  nearest nearly neat need neg negotiable negotiate negotiation neighbour new newer next nicely nick
  normal nov november nz obo obviously oct october odd odo odometer odometre offer offered offers
  office offload oil old older online only ono open original other ours outgrown outside over
  overall overseas owned package paid paint papers parked parts people per personalised perth petrol
  photo photos pic pick pics picture pictures pink place plain plate plates pleasure plenty plus pop
  possible posted power precise price priced pride prise pristine prob probably proud purrs put
  queensland quick quickly quiet quote quoted quotes rack racks radio rain raining raise range rapt
  rarely rather re read reading reads ready real realistic rear reason reasonable receipts recent
  recently reckon recommended red redbook reg regarding regards regd region register registered
  registration rego regret regular regularly reliable relocating replaced retire retired retirement
  retiring reverse reversing rid ride rig rims road roadworthy roof room rough roughly round run
  runabout runner running runs rwc sad sadly safety said sale same sat says school screen scrubs
  seat seater seats second sedan seeing seem seems seen sel sell sellin selling selln sells send
  sending sensible sensors sent sep sept september series service serviced services servicing servo
  set settle seven shape shed shops short shot shots showing shows shy side sign similar simple
  since sit sits sitting six slip small smaller smooth snorkel solid something somewhere sorry sound
  space spare speedo spelled spelling spelt spent spot spotless stage standard start started
  starting state stay staying steel steering stereo stick stock stoked strong student studying stuff
  sunroof surplus suv sweet sydney system take taken tank tech tell ten thereabouts thinking third
  thought three thrilled through throw thru tick ticked tidy time times timing tint tinted tiny
  tires tonneau took top tops total totally touch tow towbar towing town tows trade tradie travel
  travelled travelling tray treated trip trips truck truly trusty try trying tub turbo twins two
  type typed tyres uk under undercover unfortunately uni unused update upgrade upgraded upgrading
  upsizing upwards usa use used using usual usually ute valuation value valued van various vehicle
  vicinity view vin wagon wana wanna want wanted wantin wanting wants warranty wash washed weather
  website week weekends weeks went whatever wheel wheels when where which while whip whole wife
  wifes wiggle willing winch windows wish within wondering work workhorse working works worth yard
  year years yesterday yet yr yrs zealand
`);

const OTHERS = wordSet(`
  aah above abroad accept ache add address advance advice affirmative against agent agree ahead ahem
  ahh aint airport alive allow alone angry annoy anon anonymous another answer anybody anyone
  anywhere apartment app appointment area arent argh argue arrive arvo ashamed asleep assume attach
  attention auto available avoid awake awful aye bad bag bah bank bargain bath bear beat bed beer
  begin behind below bet bin birthday blah blame block bloke blood board bored borrow boss bot
  bother bottle boy boyfriend brb break breakfast breath bright bring bro broke broken brother bruh
  btw bud buddy build business busy butt button buyer cafe call called calm came cancel canceled
  cancelled cannot cant card carry case cat catch cause cbd centre certain champ chance charge chase
  chat cheat chief child choice choose christmas claim clarify class clear clever click client clue
  coffee collect comment complain complete computer concern confidential confirm confuse confused
  consider contact continue cook couldnt count court cousin crap crash crazy crikey cross cry ctp
  customer cut dad damage damn danger darl darling dat data date daughter dead dear death debt
  deceased decide decline deliver dentist depend deposit describe detail did didnt die diesel
  different difficult dis disclose discuss divorce doctor dodgy doesnt dollar dont doubt draw dress
  drink drunk dry dude dumb dunno each early east easter eastern eat edit eek effort eight either
  email empty end enjoy enter entire er error estate evening event everyone everywhere ex example
  expect expensive expire expired explain eye face fact faded fail fake fall false far fat father
  fault favour fee feed feel ffs fight file fill final finance finish finishes fire firstname fish
  fix floor fly folder food fool foot force forget forgot form forward freak free fri friday fuck
  fucking fullname funeral funny further future fyi game garden gday glasses geez general gift
  girlfriend glad god gold gonna goodbye gosh grab ground group grow gym hadnt haha hahaha handle
  hang happen hard hasnt havent havnt health hear heart heavy hehe held hell hello hers hes hi hide
  hire hiya hm hmm hmmm hola hold honest horrible hospital hour however hows hubby huge huh human
  hundred hungry hurry hurt husband identify idiot idk ignore imagine important include information
  injury inner inspect inspection instant instead insurance interest internet invalid irrelevant
  isnt issue iz jeez jk join joke jump keep kidding kill kiss kitchen knew knock kool land language
  lapsed large later laugh law lawyer lazy lead learn lease leave left legend legit lemme lend
  lesson letter level licence license lie life link listen living lmao load loan local locate
  location lock lol loose lose lost loud luv mad mail man manual many marry matter meal mean meant
  meet meeting meh member mention mess message met metro middle might mile million minute missing
  mistake mix mm mmm mo mobile mon monday money mood moron mother mouth movie msg mum music must na
  nah name named nasty naw nearby necessary negative neither never nevermind nickname nine no nobody
  noise none noon nope nor north northern nosy not note nothing notice nowhere np number nunya nup
  nuts nvm oi oke oki okies okk omg omw once oof ooh option order ouch outer owe own owner page pain
  pair pal paper pardon parent park part partner party pass past pay payment peace pending perhaps
  person personal personalized pet pfft phone piece piss plan play please pls plz pm point police
  poor possibly post postcode prefer prepare present press previous print privacy private privately
  problem process promise promo proof proper provide public pull purchase push question race ran
  random rate reach receive reception record refuse regardless regional reject relax remember remote
  remove renew rent repair repeat reply report request require rest result return reveal ring rip
  risk robot rubbish rude rule rural rush safe sake saturday save saw scam scared score search sec
  secret seller sense serious seriously several shall shame share shift shit shop shortly shouldnt
  show shower shut sick sigh signal silly single sister site size skip sleep slow smart smell smoke
  social sold somebody somehow someone sometime son sooner sort south southern spam speak special
  spell spend spoke stand step stole stolen stop storage store story straight strange stranger
  street stress strewth strife stuck study stupid suburb suburbs suck suggest suit summer sunday
  supply support suppose surname surprise swap switch ta table talk taught tax tba tbc tbh tea teach
  team tentatively term terrible test text thank thanks thankyou thanx theyre thief thousand
  thursday thx ticket tight til till tipper tired title toilet told tomorrow tomoz tonight tonite
  tool tough track traffic trailer train transfer transit trouble true trust truth ttyl tuesday turn
  tv twice txt ty typo ugh ugly uh um umm unable uncle undecided understand unhappy unit unknown
  unless unreadable unregistered unsure until upset upstairs urgent urgently useless vague valid
  vanity via visit voice wake walk wall warm warn wasnt waste wat watch water wear wedding wednesday
  weird wen wer werent west western wet whats whatsapp whenever wheres wherever whether who whoa
  whoever whos whose why whys wide widow win window withheld without woah woke woman women wonder
  wont woops word workshop worries worry worse worst wot wouldnt write wrong wrote wtf xmas xx xxx
  yah yas yell yer yikes yo youll yous youse zero
`);

// Endings that make an English word, and that names and places rarely have.
const DERIVED = /.{3}(?:able|ible|ful|ness|ously|ately|ally|ently|antly|tion|ment|stood)$/;
const ENDINGS = ['s', 'ed', 'ing'];
const SHORTEST_STEM = 3;

export const isGlue = (word) => GLUE.has(word);
export const isCarTalk = (word) => CAR_TALK.has(word);
const isListed = (word) => isGlue(word) || isCarTalk(word) || OTHERS.has(word);

/** Whether a lower-case word is an everyday one, in any of its plain forms. */
export function isEveryday(word) {
  if (isListed(word) || DERIVED.test(word)) return true;
  return ENDINGS.some((ending) => {
    const stem = word.slice(0, -ending.length);
    if (!word.endsWith(ending) || stem.length < SHORTEST_STEM) return false;
    return [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')].some(isListed);
  });
}
