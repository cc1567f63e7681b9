// Common given names. A name that nobody asked for is believed only if it starts with one of these.
import { wordSet } from './wordList.js';

export const GIVEN_NAMES = wordSet(`
  aaron abby abdul adam adrian ahmed aidan aisha al alan alex alexander ali alice alicia alison
  allan amanda amber amelia amir amit amy ana andrea andrew andy ange angela angus anh anita ann
  anna anne annie anthony arjun arthur ash ashleigh ashley barb barbara barry baz bazza bec becky
  belinda ben benjamin bernie beth betty bev bianca bill billy blake bob bobby brad bradley brenda
  brendan brett brian bridget brodie bron bronwyn brooke bruce bryan caitlin callum cam cameron
  carl carla carlos carly carmen carol caroline casey cass cassie cath catherine cathy charles
  charlie charlotte chen cheryl chloe chris christine christopher cindy claire clare clint cody col
  colin colleen con connor corey courtney craig dale damien damo dan dani daniel danielle danny
  darren darryl dave david davo daz dazza dean deb debbie deborah deepak denise dennis derek des
  di diana diane dianne dom don donna doug duncan dylan ed eddie edward elaine elena eliza
  elizabeth ella ellen ellie emily emma eric erin ethan eva evan fatima fiona fran frank fred gail
  gary gav gavin gaz gazza gemma geoff george georgia gina glen glenn gordon grace graeme graham
  grant greg gurpreet hamish hannah harpreet harry hassan hayden hayley heather heidi helen henry
  holly hugh ian imran irene isaac isabella ivan jack jackie jacob jacqui jade jake james jamie jan
  jane janet janine jarrod jas jase jasmine jason jay jayden jean jeff jen jenny jennifer jeremy
  jess jesse jessica jill jim jimmy jo joan joanne jodie joe joel john johnno jon jonathan jordan
  jose joseph josh joshua joy jude judith judy jules julia julian julie justin karen karl kat kate
  kath katherine kathy katie kay kayla kaz keith kel kelly ken kerry kev kevin kieran kim kirsty
  kris kristy kurt kyle kylie lachie lachlan lara larry laura lauren leah leanne lee leigh len leo
  leon les lesley lewis li liam libby lily linda linh lisa liz lorraine lou louise lucas lucy luke
  lyn lynne maddie maddy mal malcolm mandy marco marcus maree marg margaret maria marie mario mark
  martin marty mary matt matthew matty maureen max meg megan mei mel melanie melissa mia michael
  michelle mick mike minh mitch mitchell mo mohammed molly monica muhammad nadia nancy naomi narelle
  nat natalie natasha nate nathan neil nev neville nic nick nicole nigel nikki nina noah noel norm
  oliver olivia ollie omar owen pam pat patricia patrick paul paula pauline penny pete peter phil
  phillip pooja priya rach rachel rahul raj ravi ray rebecca reece reg renee rhonda rhys richard
  rick ricky riley rita rob robbie robbo robert robyn rod rodney roger rohan ron rose ross roy ruby
  russ russell ruth ryan sal sally sam samantha sandra sandy sanjay sara sarah scott sean shane
  shannon sharon shaun shaz shazza shirley simon simone sonia sophie stacey stan stef steph
  stephanie stephen steve steven stevo stu stuart sue susan suzie tam tammy tanya tara tash ted
  terry tess thanh theo thomas tim tina toby todd tom tommy toni tony tracey tracy travis trent
  trev trevor trish troy tyler val vanessa vicki vince wayne wei wendy will william yvonne zac zach
  zoe
`);
