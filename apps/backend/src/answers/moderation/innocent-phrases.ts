import { matchWords } from "../word-pattern";
import { FEW_WORDS } from "./moderation-rule";

/** Harmless uses of the words that the rules look for. They are removed first. */
export const INNOCENT_PHRASES = new RegExp(
  matchWords`
    (?<!\b(im|am) )(usually|best|better|normally|typically|traditionally|often|commonly|generally|mostly) drunk
    (never|ever|ive|have|havent|had|ive only|ive always|is it|is this|(it|this|meant to|supposed to) be) drunk
    (?<!\b(get|gets|getting|got|me|im|am) (\w+ )?)drunk (neat|straight|with|over|on the rocks|on its own|cold|chilled|warm|as|by|young)
    (?<!\b(get|getting|got|me|im|am) (\w+ )?)wasted (in|on|with|as|if|money|my)
    smashed (ice|mint|fruit)|hammered (copper|glass)
    (driv(e|es|ing)|drivers? (of|behind)) (up|force|me (mad|nuts|crazy)|(the|that|its|this) (\w+ )?(flavour|taste|smoke|price|sweetness|spice|cost|hype))
    worth (the|a) drive|(hour|minute|long|short) drive to the (distillery|shop)
    (like|of|that|the) (cough |a )?(medicine|cough syrup)(?! i\b| im\b| my\b)
    medicine (cabinet|taste|smell|flavour|notes?)
    (a|in|for|make|making) penicillins?|penicillin cocktail
    (scottish|like|butter|with) tablet|buzz (about|around|over)
    (left|leave|leaving|keep|kept|store|stored) ${FEW_WORDS}in (the|my|a) (hot |cold )?(car|van)
    (a|the|like) (new )?car (tyres?|seats?|smell)|van winkle|doctor (it|pepper)
    (gift|present) for (my|a) (doctor|gp|nurse|driver)|wet(ting)? the babys head
    (burnt|new) (tyres?|tires?)
    (always|keep|i) forget(ting)? (what|how|which|whether|if|the name)
    (bottle|cork|glass|it) (got |was |is |arrived )?smashed
    (is|was|seems?) (a )?minor|to die for|(this|that) baby
    miserable (weather|day|night|evening)|healthy (dose|amount|splash|pour|glug)
    dangerously drinkable
    every day (dram|whiske?y|bottle|sipper|pour)|baby back|baby (blue|bourbon|saz)|(chicken|duck) liver
    liver pate|cold (night|evening|day|winter|glass)|pregnant pause
    non alcoholic|an alcoholic (drink|taste|burn)`,
  "g",
);
