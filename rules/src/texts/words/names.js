// Common names. Any word that is not an everyday one can be a name too; these settle the doubtful cases.
import { wordSet } from '../phrases.js';

export const GIVEN_NAMES = wordSet(`
  aarav aaron abby abdul abdullah adam adelaide adnan adrian ahmad ahmed aidan aisha ajay akash
  akira al alan alberta alex alexander alexandra ali alice alicia alison allan alma aman amanda
  amandeep amber amelia amir amit amrit amy ana ananya andrea andrew andy ange angela angus anh
  anil anita anjali ankit ann anna anne annie anthony april arash arjun art arthur ash asha
  ashleigh ashley ashok augusta austin autumn avalon ayesha bailey bao barb barbara barry baz
  bazza bec becky belinda bella ben benjamin bernie beth betty bev beverley bianca bilal bill
  billy binh blair blake bo bob bobby brad bradley brady brenda brendan brett brian bridget brodie
  bron bronwyn brooke bruce bryan buck caitlin callum cam cameron carina carl carla carlos carly
  carmen carol caroline casey cass cassie cath catherine cathy cecilia charles charlie charlotte
  chase chen cheryl chi chip chloe chris christine christopher chuck cindy claire clara clare
  clarence clay cliff clint clyde cody col colin colleen con connor cooper cora corey courtney
  craig dale dallas damien damo dan dani daniel danielle danny darcy darren darryl dave david davo
  dawn daz dazza dean deb debbie deborah deepak denise dennis derek des di diana diane dianne dick
  dimitri divya dom don donna dot doug douglas drew duc duncan dung dylan earl ed eddie eden edith
  edward elaine eleanor elena eliza elizabeth ella ellen ellie elliot elliott elsie emily emma
  eric erin ernie esther ethan eva evan eve faith farah farid fatima feng fiona flo florence flynn
  fran frances francis frank franklin fraser fred gail gary gav gavin gaz gazza gemma gene geoff
  george georgia gilbert gina giuseppe gladys glen glenda glenn gordon grace graeme graham grant
  greg gurpreet gus guy hai hamid hamish hank hannah hao harjit harley harold harper harpreet
  harrison harry harvey hassan hayden hayley hazel heath heather heidi helen henry herb hien hiro
  hoa holly hong hope howard hugh hugo hui hung hunter huong hussein huy ian ibrahim ike imran
  irene iris isaac isabella isla ivan ivy jack jackie jackson jacob jacqui jade jake james jamie
  jan jane janet janine jarrod jas jase jasmine jason jasper jaspreet jay jayden jazz jean jed
  jeff jen jennifer jenny jeremy jerome jess jesse jessica jett jewel jian jill jim jimmy jin jing
  jo joan joanna joanne jodie joe joel john johnno jon jonathan jordan jose joseph josh joshua joy
  jude judith judy jules julia julian julie jun june justin kamal karan karen karl kat kate kath
  katherine kathy katie kay kayla kaz keith kel kelly ken kendall kerry kev kevin khalid khanh
  kieran kim kingsley kiran kirsty kit kofi kris kristy kurt kyle kylie lachie lachlan lan lance
  lara larry laura lauren lawrence leah leanne lee lei leigh leila len leo leon leonard les lesley
  leslie lewis li liam libby lily lin lincoln linda ling linh lisa liz logan lois lola long lorna
  lorraine lou louise luca lucas lucinda lucky lucy luke lyn lynne mac macca mack mackenzie maddie
  maddy madison mai mal malcolm mandy manpreet marco marcus maree marg margaret maria marie mario
  mark martin marty mary mason matilda matt matthew matty maureen max maxwell may meg megan mehmet
  mei mel melanie melissa melody mercedes mia michael michelle mick mike miles milton min ming
  minh miranda mitch mitchell mo mohamed mohammad mohammed molly monica morgan muhammad murray
  mustafa myra nadia nam nancy naomi narelle nat natalie natasha nate nathan navdeep ned neha neil
  nelson nev neville ngoc niamh nic nick nicole nigel nikhil nikki nikos nina nisha noah noel nora
  norm norma oisin olga olive oliver olivia ollie omar opal oscar owen paige pam parker pat
  patricia patrick paul paula pauline pearl penelope penny percy perry pete peter phil phillip
  phoebe phuong ping pip pooja poppy preston priya priyanka quang quinn rach rachel rahul raj
  rajesh ramona rani ravi ray rebecca reece reg regan reid renee rex reza rhonda rhys rich richard
  rick ricky riley rita rob robbie robbo robert robyn rocky rod rodney roger rohan rohit roland
  ron rosa rose rosemary ross rowan roy ruby russ russell rusty ruth ryan sachin sadie sage sal
  sally salvatore sam samantha sandeep sandra sandy sanjay saoirse sara sarah scarlett scott sean
  selina seymour shane shannon sharon shaun shaz shazza sheila shirley sidney sierra simon simone
  simran sina siobhan sione sky skye son sonia sonny sophie spencer spiro stacey stan stanley stef
  stella steph stephanie stephen steve steven stevo stewart stu stuart sue summer sunil sunny
  suresh susan suzie sydney sylvia tam tammy tanya tara tariq tash taylor ted terry tess tex thanh
  theo theresa thi thomas thu thuy tien tim tina toby todd tom tommy toni tony tracey tracy trang
  travis trent trev trevor trish troy tuan tui tyler ursula val van vanessa vera vic vicki victor
  victoria vijay vikram vince vincent vinh violet virginia viv vivian vu wade wal wallace wally
  walter warren wayne wei wendy wes whitney will william willow win winston woody xin yan yang
  yasmin yi ying yu yuki yusuf yvonne zac zach zainab zara zhang zoe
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
