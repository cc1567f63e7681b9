// Common names. Any word that is not an everyday one can be a name too; these settle the doubtful cases.
import { wordSet } from '../phrases.js';

export const GIVEN_NAMES = wordSet(`
  aarav aaron abbie abby abdul abdullah adam adelaide adnan adrian ahmad ahmed aidan aimee aisha
  ajay akash akira al alan alana alberta alex alexander alexandra ali alice alicia alison allan
  alma alyssa aman amanda amandeep amber amelia amir amit amrit amy ana ananya andrea andrew andy
  ange angela angus anh anil anita anjali ankit ann anna anne annette annie anthony april arash
  arjun art arthur ash asha ashleigh ashley ashok augusta austin autumn avalon ayesha bailey bao
  barb barbara barry baz bazza bec becky belinda bella ben benjamin bernadette bernie beryl beth
  betty bev beverley bianca bilal bill billy binh blair blake bo bob bobby brad bradley brady
  brenda brendan brett brian brianna bridget brittany brodie bron bronwyn brooke bruce bryan bryce
  buck caitlin callum cam cameron carina carl carla carlos carly carmen carol caroline casey cass
  cassie cath catherine cathy cecilia chance charles charlie charlotte chase chen cherie cheryl
  chi chip chloe chris christina christine christopher christy chuck cindy claire clara clare
  clarence clay cliff clint clinton clyde cody col colby colin colleen con connor cooper cora
  corey courtney craig dale dallas damien damo dan dane dani daniel danielle danny darcy darrell
  darren darryl dave david davo dawn daz dazza dean deanna deb debbie deborah declan deepak denise
  dennis derek des di diana diane dianne dick dimitri divya dom dominic don donald donna donny
  doris dot doug douglas drew duc duncan dung dusty dwayne dylan earl ed eddie eden edith edna
  edward elaine eleanor elena eli eliza elizabeth ella ellen ellie elliot elliott elsie emily emma
  eric erin ernie esther ethan eva evan eve faith farah farid fatima felicity feng finn fiona flo
  florence flynn fran frances francis frank franklin fraser fred gabby gabriel gabrielle gail
  gareth garry gary gav gavin gaz gazza gemma gene geoff geoffrey george georgia gerard gerry gift
  gilbert gina giuseppe gladys glen glenda glenn glenys gordon grace graeme graham grant greg
  gregory gurpreet gus guy gwen hai hamid hamish hank hannah hao happy harjit harley harold harper
  harpreet harrison harry harvey hassan hayden hayley hazel heath heather heidi helen henry herb
  hien hiro hoa holden holly hong hope howard hugh hugo hui hung hunter huong hussein huy ian
  ibrahim ike imran india irene iris isaac isabel isabella isabelle isla ivan ivy jack jackie
  jacko jackson jacob jacqueline jacqui jade jake james jamie jan jane janet janine jarrad jarred
  jarrod jas jase jasmine jason jasper jaspreet jay jayden jazz jean jeanette jed jeff jeffrey jen
  jenna jenni jennifer jenny jeremy jerome jess jesse jessica jett jewel jian jill jim jimmy jin
  jing jo joan joanna joanne jodi jodie joe joel john johnno johnny jon jonathan jonno jono jordan
  jose joseph josephine josh joshua joy joyce jude judith judy jules julia julian julie jun june
  justin kai kamal karan karen karl kat kate kath katherine kathleen kathryn kathy katie kay kaye
  kayla kaz kazza keith kel kellie kelly ken kendall kenneth kerrie kerry kev kevin khalid khanh
  kieran kim kingsley kiran kirsten kirsty kit kofi kris kristen kristie kristy kurt kyle kylie
  kym lachie lachlan lachy lan lance lara larry laura lauren lawrence leah leanne lee lei leigh
  leila len leo leon leonard leonie les lesley leslie levi lewis li liam libby lily lin lincoln
  linda lindsay ling linh lisa liv liz lockie logan lois lola long lorna lorraine lou louise luca
  lucas lucinda lucky lucy luke lyn lynda lynette lynne mac macca mack mackenzie maddie maddy
  madison maggie mai mal malcolm mandy manpreet marc marco marcus maree marg margaret maria marie
  marilyn mario marion mark marlene martin marty mary mason mathew matilda matt matthew matty
  maureen maurice mavis max maxwell may meg megan mehmet mei mel melanie melinda melissa melody
  mercedes meredith mia michael michele michelle mick mikayla mike mikey miles milton min ming
  minh miranda mitch mitchell mo mohamed mohammad mohammed molly monica morgan muhammad muriel
  murray mustafa myra nadia nam nancy naomi narelle nat natalie natasha nate nath nathan navdeep
  neale ned neha neil nelson nev neville ngoc niamh nic nicholas nick nicky nicole nigel nikhil
  nikita nikki nikos nina nisha noah noel nora norm norma oisin olga olive oliver olivia ollie
  omar opal oscar owen paige pam parker pat patricia patrick paul paula pauline pearl penelope
  penny percy perry pete peter phil philip phillip phoebe phuong ping pip pooja poppy preston
  priya priyanka quang quinn rach rachael rachel rahul raj rajesh ramona rani ravi ray raymond
  rebecca reece reg regan reid renee rex reza rhonda rhys rich richard rick ricky riley rita rob
  robbie robbo robert robyn rochelle rocky rod rodger rodney roger rohan rohit roland ron ronald
  rosa rose rosemary roslyn ross rowan roy ruby russ russell rusty ruth ryan sachin sadie sage sal
  sally salvatore sam samantha sammy samuel sandeep sandra sandy sanjay saoirse sara sarah
  scarlett scott sean selina seymour shane shannon shano sharon sharyn shaun shayne shaz shazza
  sheila shelley sheree sheryl shirley sidney sierra simon simone simran sina siobhan sione sky
  skye smithy son sonia sonny sonya sophia sophie spencer spiro stacey stan stanley stef stella
  steph stephan stephanie stephen steve steven stevo stewart stu stuart sue summer sunil sunny
  suresh susan susie suzanne suzie sydney sylvia tahlia tam tamara tammy tanya tara tariq tash
  tayla taylor ted tegan teresa terry tess tex thanh thelma theo theresa thi thomas thommo thu
  thuy tien tiffany tim timothy tina toby todd tom tommy toni tony tracey tracie tracy trang
  travis trent trev trevor trina trish tristan troy trudy tuan tui tyler tyson ursula val valerie
  van vanessa vera veronica vic vicki vicky victor victoria vijay vikram vince vincent vinh violet
  virginia viv vivian vu wade wal wallace wally walter warren wayne wayno wei wendy wes whitney
  will william willow win winston woody xavier xin yan yang yasmin yi ying yu yuki yusuf yvonne
  zac zach zack zainab zane zara zhang zoe
`);

/** Surnames and their particles, above all those that are also places or everyday words. */
export const SURNAMES = wordSet(`
  adams al alexander allen an anderson andrews armstrong bailey baker banks barker barnes barrett
  barton bell bennett berry best bin bishop black blake booth bowen boyd bradley brennan brooks
  brown bruce bryant burke burns burton butler byrne cameron campbell carroll carter case cash
  chambers chapman clark clarke clayton cole coleman collins cook cooper cox craig crawford cross
  cunningham da dalton davidson davies davis dawson day de dean del den der di dickson dixon do
  donald douglas doyle du duncan dunn edwards el elliott ellis evans ferguson field fisher
  fitzgerald fleming fletcher ford forrest foster fox francis franklin fraser free freeman gardner
  george gibson gilbert gill good gordon graham grant gray green grey griffin griffith griffiths
  ha hall hamilton hancock hardy harper harris harrison hart hartley harvey hawkins hay hayes he
  henderson henry higgins hill ho hogan holden holland holmes holt hope hopkins house howard
  hudson hughes hume hunt hunter jackson james jenkins johnson johnston jones jordan kelly kennedy
  kerr key keys king knight la lane lawrence lawson le lee lewis little lloyd lo long love low
  lowe lucas lynch lyons mac macdonald mackay mackenzie marsh marshall martin mason matthews may
  mc mcdonald mckenzie mckinnon mclean mcleod miles miller mills mitchell moore moran morgan
  morris morrison moss murphy murray nelson newman newton nicholls nolan norman obrien oconnell
  oconnor oliver omalley oreilly osborne owen page palmer park parker parkes patterson payne
  pearce pearson perry peters phillips porter powell power price quinn read reed reid reynolds
  richards richardson riley roberts robertson robinson rogers rose ross rowe russell ryan saunders
  scott sharp shaw short simpson sinclair small smart smith so spence spencer st stanley stephens
  stevens stewart stone strong stuart sullivan sutherland sutton swift taylor thomas thompson
  thomson thornton to tucker turner van von wade walker wall wallace walsh walton ward warner
  warren waters watson watts webb webster wells west white williams williamson wilson wood woods
  wright young
`);
