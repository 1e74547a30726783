import { foldName } from "../../names";

/** Common given names and words for relatives, normalized. Model-compiled. A name's absence is no evidence against it. */
const GIVEN_NAMES = new Set(
	`aaron abby adam adrian agnes ahmed aisha alan albert alberto alejandro alex alexander alexandra ali alice alicia alison
	amanda amelia amir amy ana anders andre andrea andreas andres andrew andy angela anja ann anna anne annie anthony
	antoine anton antonio arjun arthur ashley barbara bart bea becca becky ben benjamin beth bill bob brad brandon brian
	bruno caleb camille cara carl carla carlos carmen carol caroline catherine charles charlie charlotte chen chloe chris
	christian christina christine christoph christopher claire clara claudia cleo colin connor craig dan dana dani daniel
	daniela danny dave david dennis derek dev diana diego dirk dmitri dominik dora doug dylan ed eduardo edward elena eli
	elif elisa elizabeth ella ellen emil emily emma eric erik erin ethan eva evan eve fabian fatima felix fernando filip
	finn fiona florian francesco francisco frank fred gabriel gary george gina giulia greg guillaume gus hana hanna hannah
	hans harry hassan heather helen henrik henry hiro holly hugo ian ida igor ines ingrid irene isaac isabel ivan ivy jack
	jacob jake jakob james jamie jan jana jane jason javier jay jean jeff jen jenna jennifer jenny jens jeremy jess jesse
	jessica jill jim jo joan joanna joao joe joel johan johanna johannes john jon jonas jonathan jordan jorge jose joseph
	josh juan jules julia julian julie julien justin kai karen karl kasia kat kate katharina katherine katie kelly ken
	kevin kim klaus kyle lars laura lauren lea leah lee lena leo leon liam lily linda lisa liz louis louise luca lucas
	lucia lucy luis lukas luke magnus manuel marc marco marcus maria marie mario mark markus marta martin mary mateo matt
	matteo matthew matthias max maya megan mehmet melissa mia michael michelle miguel mike mohammed molly monica nadia
	natalie nate nathan neil nick nico nicolas nicole niklas nils nina noah nora olga oliver olivia omar oscar owen pablo
	paolo pat patrick paul paula pedro pete peter phil philip philipp pierre piotr priya rachel rafael rahul raj ravi
	rebecca ricardo richard rick rob robert roberto robin ron rosa ross ruth ryan sam samantha samuel sandra sara sarah
	scott sean sebastian sergio simon sofia sophia sophie stefan steph stephanie stephen steve steven sue susan sven tara
	taylor ted teresa tess theo thomas tim tina tobias todd tom tomas tony tyler uma vera victor victoria vincent wei
	will william yuki zach zoe
	mom mum mother dad father mama papa grandma grandpa oma opa wife husband brother sister uncle aunt me`.split(
		/\s+/,
	),
);

export function startsWithGivenName(text: string): boolean {
	return GIVEN_NAMES.has(foldName(text).split(" ", 1)[0] ?? "");
}
