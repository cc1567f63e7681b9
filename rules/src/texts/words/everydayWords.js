// Everyday words. None is taken for a name, a suburb or a plate without good cause.
import { wordSet } from '../phrases.js';

/** A clause of these alone says nothing that anybody must act on. */
const GLUE = wordSet(`
  a about actually after again ah all along already alright alrighty also am an and anyhow anyway
  anyways apart apologies approx are around as at atm aw awesome back be beaut beauty been being
  bit both brilliant but by bye can champion cheers cool copy course currently day do does done
  down easy eh ello else enough even exactly excellent except fab fair fantastic fellas fine folks
  for from get go goes going good goodo got gotcha great guess guys ha had has have he her here
  heres him his honestly how i id if ill im in indeed is it itll its ive just k kk know let lets
  like look looks lot love lovely madam me mister much my nice night noted now of off oh ok okay
  okey okie on one ones oops or otherwise our out perfect pretty quite r really reckon right
  righto righty ripper roger say see she shes should sir so some soon sorry sorted sounds soz sry
  still such super sure sweet than that thats the their them then there theres these they thing
  things think this tho those though to today too u understood up ur us very wait was way we
  weekend welcome well were weve what whoops will with wonderful would wow x ya yay yea yeah yeh
  yep yes you your youre yours yup
`);

/** With these, sellers frame an answer, praise the car and say why it is going. */
const CAR_TALK = wordSet(`
  4wd 4x4 able abot absolutely abt ac accessories actual ad adelaide adult advertise afternoon age
  ages ago aim aiming air aircon alloy alloys almost always amazing android angles any anymore
  anything apple appraisal appreciate approximately apr april aprox arb asap ask askin asking
  askng attached aug august average away awd awning baby back bali ballpark bang bar barely bars
  based basically battery bay beast beautiful beautifully because before believe beloved belt best
  better between big bigger bike bloody bluetooth boat body book books boot bottom bought bout box
  brakes brand brisbane bub bucks bugger built bull bullbar bump bus buy buying camera camper
  camping canada canberra canopy car caravan caravanning care cared careful carpark carparks
  carplay carport cars carsales cash cent change changed chasin chasing chassis cheap cheaper
  check checked china chuck chuffed city clean cleaned clicked clicks clock close clutch coast
  cold collecting color colour come comes comfortable comfy coming commute company con cond
  condition control correct correction cos cost costs could counting country couple cover coz
  cruise cruiser current custom cuz daily dark darwin dash dashcam deal dealer dealers dealership
  dec december decent detailed details dial dinner dirty dog dogs dollars door doors dot double
  downsize downsizing drawers dream drive driven driver drives driveway driving drop drove dual
  due during dust dusty economical electric emigrating engine england enquire enquiring enquiry
  especially estimate etc europe ev ever every everything exact excuse expecting extra extras
  facebook factory fair faithful family farm fast feb february few figure finally find firm first
  fit fitted five flat flexible flog floggin flogging flyer folks follow footy four freeway fresh
  fridge friend front fuel full fully fun fussy garage garaged gathering gem genuine gets gettin
  getting gimme girl give glove glovebox gone google gotta gps grabs grand grandkids grew growing
  guess guessing gumtree guy half handy happy hardly hatch hate head heaps heard heated help heres
  hey high highway history hit hobart home hope hopefully hopin hoping hot house idea ideal
  ideally immaculate inc included includes including india info inside interested interior
  interstate into ireland ish jan january job jul july jun june keen kept key keys kicking kids
  kilometer kilometers kilometre kilometres kilos kind kit klms km kms ks lady last late lately
  latest least leather leaving less lift light lights lil line list listed listing little live
  lives located log logbook logbooks london long looked lookin looking lots love loved lovely low
  lower lowest luck lunch made mags main mainly maintained major make mar march mark market
  marketplace mate mates mats max may maybe mechanic mechanically melbourne memory mentioned mid
  migrating mileage min mind mine minimum minor mint miss missus model moment month months moon
  more morning most mostly motor move moved moving myself nav near nearest nearly neat need neg
  negotiable negotiate negotiation neighbour new newer next nick normal nov november nz obo
  obviously oct october odd odo odometer odometre offer offered offers offload oil old older
  online only ono open original other ours outgrown outside over overall overseas owned package
  paid paint papers parked parts people per personalised perth petrol photo photos pic pick pics
  picture pictures pink place plate plates plenty plus pop possible power precise price priced
  pride prise pristine prob probably proud purrs put queensland quick quickly quiet quote quoted
  quotes rack racks radio rain raining raise rapt rarely rather re read reading reads ready real
  realistic rear reason reasonable receipts recent recently reckon recommended red redbook reg
  regarding regards regd region register registered registration rego regular regularly reliable
  relocating replaced retire retired retirement retiring reverse reversing rid ride rig rims road
  roadworthy roof room rough roughly round run runabout runner running runs rwc sad safety said
  sale same sat says school screen seat seater seats second sedan seeing seem seems sel sell
  sellin selling selln sells send sending sensible sensors sent sep sept september series service
  serviced services servicing set settle seven shape shed shops short shot shots showing shows shy
  side sign similar since sit sits sitting six slip small smaller smooth snorkel solid something
  somewhere sorry sound space spare speedo spelled spelling spelt spent spot spotless stage start
  starting state staying steering stereo stick stock stoked strong stuff sunroof surplus suv sweet
  sydney system take taken tank tech tell ten thereabouts thinking thought three thrilled through
  throw thru ticked tidy time times timing tint tinted tiny tires tonneau took top tops total
  touch tow towbar towing town tows trade tradie travel travelled travelling tray treated trip
  trips truck truly trusty try trying tub turbo twins two type tyres uk under undercover uni
  unused update upgrade upgraded upgrading upsizing upwards usa use used using usual ute valuation
  value valued van vehicle vicinity view vin wagon wana wanna want wanted wantin wanting wants
  warranty wash washed weather website week weekends weeks went whatever wheel wheels when where
  which while whip whole wife wifes wiggle willing winch windows wish within wondering work
  workhorse works worth yard year years yesterday yet yr yrs zealand
`);

const OTHERS = wordSet(`
  aah above abroad accept ache add address adult advance advice affirmative against agent agree
  ahead ahem ahh aint airport alive allow alone angry annoy anon anonymous another answer anybody
  anyhow anyone anywhere apart apartment app appointment appreciate area arent argh argue arrive
  arvo ashamed asleep assume attach attention aunt australia auto available avoid awake away awful
  aye bad bag bah bank bargain bath beach bear beat bed beer begin behind below bet bin birthday
  blah blame block bloke blood board bored borrow boss bot bother bottle box boy boyfriend brb
  break breakfast breath bright bring bro broke broken brother bruh btw bud buddy bugger build bus
  business busy butt button buyer by cafe call called calm came cancel canceled cancelled cannot
  cant card carpark carry case cat catch cause cbd centre certain certainly champ chance charge
  chase chat cheat cheers chief child choice choose christmas church claim clarify class clear
  clever click client clue coffee cold collect color colour comment complain complete computer
  concern confidential confirm confuse confused consider contact continue cook correct couldnt
  count court cousin crap crash crazy crikey cross cry ctp current custom customer cut dad damage
  damn danger dark darl darling dat data date daughter dead dear death debt deceased decide
  decline definitely deliver dentist depend deposit describe detail did didnt die diesel different
  difficult dinner dis disclose discuss divorce doctor dodgy doesnt dog dollar dont double doubt
  down draw dress drink drop drunk dry dude dumb dunno each early east easter eastern eat edit eek
  effort eight either email empty end enjoy enter entire er error estate evening event everyone
  everywhere ex example except expect expensive expire expired explain eye face fact faded fail
  fake fall false far fat father fault favour fee feed feel ffs fight file fill final finance
  finish finishes fire firstname fish fix flat floor fly folder follow food fool foot force forget
  forgot form forward freak free fri friday friend fuck fucking fullname funeral funny further
  future fyi game garden gas gday glasses geez general gift gimme girlfriend glad god gold gonna goodbye
  gosh gotta grab ground group grow gym hadnt haha hahaha hand handle hang happen hard hasnt
  havent havnt head health hear heard heart heavy hehe held hell hello hers hes hi hide hire hiya
  hm hmm hmmm hola hold holiday honest horrible hospital hot hour however hows hubby huge huh
  human hundred hungry hurry hurt husband idea identify idiot idk ignore imagine important include
  information injury inner inspect inspection instant instead insurance interest internet invalid
  irrelevant isnt issue iz jeez jk join joke jump keep kid kidding kill kinda kiss kitchen knew
  knock kool lady land language lapsed large late later laugh law lawyer lazy lead learn lease
  leave left legend legit lemme lend lesson letter level licence license lie life link listen
  living lmao load loan local locate location lock lol loose lose lost loud luck lunch luv mad
  mail major man manual many marry mate matter meal mean meant meet meeting meh member mention
  mess message met metro middle might mile million min minor minute miss missing missus mistake
  mix mm mmm mo mobile mon monday money mood moron mother mouth movie msg mum music must myself na
  nah name named nan nanna nasty naw nearby necessary need negative neighbour neither never
  nevermind nickname nine no nobody noise none noon nope nor north northern nosy not note nothing
  notice nowhere np number nunya nup nuts nvm office oi oke oki okies okk omg omw once oof ooh
  option order ouch outer owe own owner page pain pair pal paper pardon parent park part partner
  party pass past pay payment peace pending perhaps person personal personalised personalized pet
  pfft phone piece piss plain plan play please pls plz pm point police poor pop possibly post
  postcode prefer prepare present press previous print privacy private privately problem process
  promise promo proof proper provide public pull purchase push question race radio raise ran
  random rate reach receive reception record refuse regardless regards regional regret reject
  relax remember remote remove renew rent repair repeat reply report request require rest result
  return reveal ride ring rip risk robot rubbish rude rule rural rush safe sake saturday save saw
  scam scared score search sec secret seem seller sense serious seriously several shall shame
  share shift shit shop shortly shot shouldnt show shower shut sick sigh sign signal silly simple
  single sir sister site size skip sleep slow smart smell smoke social sold somebody somehow
  someone sometime son sooner sort south southern spam speak special spell spelled spelling spelt
  spend spoke stand standard stay step stick stole stolen stop storage store story straight
  strange stranger street stress strewth strife stuck study stupid suburb suburbs suck suggest
  suit summer sunday supply support suppose surname surprise swap switch ta table talk taught tax
  tba tbc tbh tea teach team tell tentatively term terrible test text thank thanks thankyou thanx
  theyre thief thousand throw thursday thx tick ticket tight til till tiny tipper tired title
  toilet told tomorrow tomoz tonight tonite tool totally tough track traffic trailer train
  transfer transit trouble truck true trust truth ttyl tuesday turn tv twice txt ty typo ugh ugly
  uh um umm unable uncle undecided understand unfortunately unhappy uni unit unknown unless
  unreadable unregistered unsure until update upset upstairs urgent urgently useless usually vague
  valid vanity various via visit voice wait wake walk wall warm warn wasnt waste wat watch water
  wear weather wedding wednesday weird wen wer werent west western wet whatever whats whatsapp
  whenever wheres wherever whether who whoa whoever whos whose why whys wide widow wife win window
  wish withheld without woah woke woman women wonder wont woops word workshop worries worry worse
  worst wot wouldnt write wrong wrote wtf x xmas xx xxx yah yard yas yea yeh yell yer yikes yo
  youll yous youse yup zero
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
