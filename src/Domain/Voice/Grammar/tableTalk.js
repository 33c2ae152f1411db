import { isNumberWord } from './numberWords';

const FUNCTION_WORDS = `a about after again all almost already also always am an and another any anybody anyone
    anything are arent around as at away back be because been before being both but by can cant could couldnt did
    didnt do does doesnt doing done dont down each either else enough even ever every everybody everyone everything
    few first for from had has have havent having he her here heres hes him his how i id if ill im in instead into is
    isnt it its ive just last later least less many may maybe me might mine more most much must my myself never next
    no nobody none not nothing now of off on once only or other our out over own probably quite really same second she
    shes should so some somebody someone something soon still such than that thats the their them then there theres
    these they theyre third this those though through to today tomorrow tonight too twice under until up us very was
    wasnt we were weve what whats when where wheres which while who whos whose why will with without wont would yet
    you youll your youre yours youve`;

const CONVERSATION_WORDS = `actually ah ahead alright awesome bad bathroom beer believe best better big bit bless boom
    break bring bro broken buy bye call came care check close coffee come coming cool course crap crazy damn dinner
    door drink dude easy eat er exactly excuse fair fast feel fine forget forgot friend fun funny gave get gets
    getting give go god goes going gone gonna good got gotta great guess guy guys ha hang happen happened happens hard
    hate hear hello help hey hi hmm hold home honestly hope huh hungry hurry idea keep kidding kind knew know late
    leave left let lets like listen little long look looks lot love luck lucky made make man matter mean mind minute
    minutes miss missed mistake moment morning move nah need needs new nice nope oh okay old oops ouch people perfect
    phone pizza please pretty put quick quiet read ready real remember right rude said say sec see seems seriously
    show sick sit slow snack sorry sounds start stop stuff sure sweet table take takes talk tell terrible test testing
    thank thanks thing things think thinking thought time told took totally true try ugh uh um use wait wanna want
    wants watch water way week weird well went whatever whoa work works worse worst wow wrong yeah yep yes yikes yo
    yup`;

const EVERYDAY_WORDS = `able absolutely afraid ago agree agreed allow allowed alone amazing annoying answer anyway ask
    asked asking baby basically beautiful bed bet bigger biggest bored boring borrow bother bought boy brother brought
    busy called calling car careful caught chair chance change cheap cheers choice choose cold correct couple dad day
    days dear decide definitely different dollar dollars dumb early entire especially evening expensive explain family
    father favorite finally find finish finished found free friday friends front full girl glad half happy heard heavy
    high hot hour hours house huge hurt hurts important insane interesting job joke kid kids kitchen lady learn light
    low lunch meant mess monday money month music name number obviously open order outside part party past pick piece
    place places plan plenty possible problem question reading reason ridiculous room run sad safe saturday saw saying
    scary school send share short side sister sitting sleep sleeve sleeves small smart sort sound speak stand stay
    story strong stupid sucks sunday super suppose supposed taking talking teacher thirsty tired together trade tried
    trouble trust trying understand understood using usually waiting walk wanted weekend whole wife wish wonder word
    working world worry worth write year years yesterday`;

const GAME_WORDS = `ability attack attacked attacking attacks block blocked blocker blockers blocking blocks board
    card cards cast casting chaos coin combat combo commander concede cost costs count counter counters creature
    creatures cut damage dead deal deck decks die died dies discard draw drawing draws drew end exile flip flipped
    gain gained game games graveyard hand hit kill land lands lethal library life lose loses losing lost main mana
    minus mulligan pass passing pay phase play played player players playing plus point points priority resolve
    resolves respond response responses roll rolled round rule rules sacrifice scoop shuffle spell stack step swing
    tap tapped target threat top total trigger triggers turn turns untap untapped upkeep win winning wins wipe won`;

const TABLE_WORDS = new Set([FUNCTION_WORDS, CONVERSATION_WORDS, EVERYDAY_WORDS, GAME_WORDS].join(' ').split(/\s+/));

/** Returns whether `normalizedText` consists only of numbers and words that players say to each other all game. */
export function isTableTalk(normalizedText) {
    return normalizedText.split(' ').every((word) => TABLE_WORDS.has(word) || isNumberWord(word));
}
