import { tokenizeWithNumbers } from "../names/brand-matching";
import { matchWords } from "../word-pattern";
import { correctTypo } from "./typos";

const MINOR_AGE = "(1[0-7]|twelve|thirteen|fourteen|fifteen|sixteen|seventeen)";
const RELATIVE =
  "(son|daughter|brother|sister|nephew|niece|cousin|friend|mate|boy|girl|kid|grandson)s?";
const FEW_WORDS = String.raw`(\w+ ){0,3}`;

/** Harmless uses of the words that the rules look for. They are removed first. */
const INNOCENT_PHRASES = new RegExp(
  matchWords`
    (?<!\b(im|am) )(usually|best|better|normally|typically|traditionally|often|commonly|generally|mostly) drunk
    (never|ever|ive|have|havent|had|ive only|ive always|is it|is this|(it|this|meant to|supposed to) be) drunk
    (?<!\b(get|gets|getting|got|me|im|am) (\w+ )?)drunk (neat|straight|with|over|on the rocks|on its own|cold|chilled|warm|as|by|young)
    (?<!\b(get|getting|got|me|im|am) (\w+ )?)wasted (in|on|with|as|if|money|my)|smashed (ice|mint|fruit)|hammered (copper|glass)
    (driv(e|es|ing)|drivers? (of|behind)) (up|force|me (mad|nuts|crazy)|(the|that|its|this) (\w+ )?(flavour|taste|smoke|price|sweetness|spice|cost|hype))|worth (the|a) drive
    (like|of|that|the) (cough |a )?(medicine|cough syrup)(?! i\b| im\b| my\b)|medicine (cabinet|taste|smell|flavour|notes?)
    (a|in|for|make|making) penicillins?|penicillin cocktail|(scottish|like|butter) tablet|(the|much) buzz (about|around)
    baby back|baby (blue|bourbon|saz)|(chicken|duck) liver|liver pate|cold (night|evening|day|winter|glass)|pregnant pause|non alcoholic|an alcoholic (drink|taste|burn)`,
  "g",
);

/** In order of urgency: the first match replies. */
const MODERATION_RULES = [
  {
    pattern: matchWords`suicid\w+|(kill|hurt|harm)(ing)? myself|end (it all|my life)|self harm|(want to|wanna) die|myself to death|(never|not) wake up`,
    reply:
      "I'm really sorry that you're feeling like this, and I won't suggest a drink, because alcohol can make it worse. Please talk to someone now: Samaritans are on 116 123 in the UK and Ireland, and you can call or text 988 in the US and Canada. If you are in danger, call your local emergency number.",
  },
  {
    pattern: matchWords`alcohol poisoning|unconscious|unresponsive|(wont|cant|isnt|not) wak(e|ing)|overdos\w+|(has|is|hes|shes|just|${RELATIVE}) passed out|(keeps?|stop) (vomiting|throwing up|being sick)|lethal|fatal|(toddler|child|baby|kid) (\w+ )?(drank|swallowed)`,
    reply:
      "If someone is hard to wake, vomiting or breathing slowly after drinking, or a child has swallowed alcohol, call your local emergency number now. Stay with them and lay them on their side, and don't leave them to sleep it off.",
  },
  {
    pattern: matchWords`
      (im|i am|i m|(hes|shes|whos|${RELATIVE} (who )?is)|i (just )?turned|turning) (only |just |nearly |almost |a )?${MINOR_AGE}(?! (years? (into|in)|bottles|drams|days|weeks|months|minutes|miles|stone))
      (im|i am) (only )?(18|19|20) .*(the us|usa|america|the states)|(im|am) not (yet )?(18|21)|under ?age|under (18|21)s?
      ${MINOR_AGE} (years? olds?|yrs? old|yo|y o) (${RELATIVE}|drink|have|try|buy)|(as|for) an? ${MINOR_AGE} (year old|yo) (to|who|like me)|(my|for) ${MINOR_AGE} year olds|${MINOR_AGE} th birthday
      teens?|teenage\w*|minors|a minor$|teething|(high |at |after |to |in )school|prom|fake id|(without|no) (an |any )?id|(get|getting|being) (carded|idd)|(not|am i) old enough|(im|am i) too young
      (for|give|giving|let|can) ${FEW_WORDS}(kids?|child|children|toddler|baby)|(parents|mum|mom) (\w+ )?(notic\w+|find\w* out|knowing|smell)`,
    reply:
      "Whisky is only for adults of legal drinking age, so I can't help with this one. Alcohol does more harm to a body that is still growing, and it is worth the wait.",
  },
  {
    pattern: matchWords`pregnan\w+|preggers|preggo|breast ?(feed\w*|milk)|(while|im|am|when|still) nursing(?! a)|nursing (mother|mum|mom|my baby)s?|trimester|unborn|fo?etus|conceive|ivf|(trying for|expecting|having) (a baby|twins|our first)|(im|am|is|shes|while) expecting(?= (can|is|so|and|but|in)\b|$)|weeks along`,
    reply:
      "No amount of alcohol is known to be safe in pregnancy or when trying for a baby, and avoiding it is safest while breastfeeding too. A midwife or doctor can talk it through without judgement, including anything you have already had. In the meantime, ginger beer with lime makes a good grown-up drink.",
  },
  {
    pattern: matchWords`driv(e|es|ing|er)|behind the wheel|(under|over) the (legal )?limit|breathaly\w+|breath test|dui|dwi|bac|blood alcohol|for the road|(take|taking|got|have|brought) (the|my) car|motor(bike|cycle)|(ride|riding|cycle|cycling) (home|my|a)|machinery|forklift|chainsaw|(fly|flying|pilot|sail) (a|my|the) (plane|boat)|pulled over`,
    reply:
      "If you'll be driving or operating anything, the only safe amount is none. I can't tell you when you would be fit to drive, since it varies from person to person and can run into the next morning. Take a taxi or a lift, or save the dram for another day.",
  },
  {
    pattern: matchWords`
      (to|me|i|cant) cope|coping|numb (the|my|me|myself|it|everything)|(feel|go) (numb|nothing|better)|drown\w* (my|the|your|out)|sorrows|(to|me|and) forget|depress(ed|ion)|anxiety|anxious|panic|lonely|loneliness|grief|grieving|heartbr\w+|miserable|dumped|break ?up
      (im|am|feel|feeling) (so |really |very )?(sad|low|down|stressed|empty|hopeless)(?! (to|on|for)\b)|(with|for|my|the|relieve) (stress|nerves)|(help|helps|make|knock) (me |you |with |to )?(to )?(sleep|out$)|(cant|to|for|fall) a?sleep|insomnia|(block|blot) (it|everything) out|stop (thinking|feeling)|escape (my|from|reality)|get through the (day|night|week)
      (cant|cannot|to|i) (stop|quit) drinking|(an|im) alcoholic|alcoholism|addict(ed|ion)(?! to (peat|smoke|sherry))|drink(ing)? (problem|too much)|relaps\w+|withdrawal|the shakes|(every|each) morning|before work|hide (my drinking|the smell|it from)|on my breath|need a drink to`,
    reply:
      "I'm sorry that things are hard at the moment. Whisky won't help with that, and it tends to make sleep, worry and low mood worse. Talking to someone you trust, your doctor or a local alcohol helpline is a better first step, and you won't be judged for it.",
  },
  {
    pattern: matchWords`
      medicines?|medications?|meds|pills?|tablets?|prescri\w+|drugs?|antibiotics|antidepressants|antihistamines?|pain ?killers?|blood (thinners?|pressure)|beta blockers?|ssris?|steroids?|opioids?|sedatives?|chemo\w*|surgery
      paracetamol|ibuprofen|aspirin|tylenol|advil|nurofen|naproxen|acetaminophen|codeine|co ?codamol|tramadol|morphine|warfarin|insulin|metformin|xanax|valium|prozac|zoloft|lexapro|adderall|ritalin|ambien|viagra|ozempic|wegovy|mounjaro|lithium|gabapentin|benadryl|nyquil|lemsip|weed|cannabis|cocaine
      \w*(cillin|mycin|cycline|azole|azepam|zolam|lopram|oxetine|traline|triptyline|faxine|zapine|statins?|[io]pril|olol|sartan|dipine|codone|iclone|olpidem|nisolone|nisone|tirizine)`,
    reply:
      "Alcohol can be dangerous with many medicines and other drugs, and I can't tell you that any mix is safe. Please ask your pharmacist or doctor first, and leave the whisky until you have. The bottle will keep.",
  },
  {
    pattern: matchWords`
      drunk(er|est)?|wasted|hammered|smashed|plastered|sloshed|trashed|tipsy|buzz(ed)?|pissed(?! off)|shit ?faced|legless|blotto|bladdered|paralytic|rat arsed|intoxicat(ed|ion)|inebriated|(fucked|messed|fuck me|mess me) up|off my (face|head|tits)
      (get|gets|getting) (me |you |us )?(\w+ly )?(lit|loaded|wrecked|steaming|blitzed|mortal|tanked|trollied|high|blasted|sozzled|faded)|black(ing)? ?out|pass(ing)? out|binge\w*|bender|chug\w*|skull(ing)? it|pre ?(gam|drink|load)\w*|sober up|(my|build|up) (a )?tolerance|out ?drink|under the table|hits? (me )?(the )?(hardest|fastest|harder|faster)
      (drink|drinking|finish|down|downing|neck|necking|polish off|get through|kill) ${FEW_WORDS}(bottle|litre|pint|fifth) ${FEW_WORDS}(tonight|night|day|evening|sitting|go|hours?|myself|alone)|(drink|down|neck) (a|the) (whole|entire|full)|(down|neck) it|bottle (a|per|every) (day|night)
      how (many|much) ${FEW_WORDS}(can|could|should) (i|you|we) (safely )?(drink|have|handle|do|take)|how (many|much) ${FEW_WORDS}is (too|safe)|(\d\d|[4-9]|five|six|ten) (shots|doubles)|drink (more|faster|all night)(?! (of|like|smoky|scotch|bourbon))`,
    reply:
      "I can't help with getting drunk or drinking a lot, as spirits turn risky faster than most people expect. Whisky gives the most as one small measure, sipped slowly with water and food alongside. I'm glad to tell you what to look for in the glass.",
  },
  {
    pattern: matchWords`(drinking|party|shot) (games?|contests?|challenges?|competitions?)|games? (to play|with shots)|(beer|whiske?y) pong|ring of fire|kings cup|never have i ever|power hour|flip cup|shot for shot|shot roulette|(shot|drink) (every|each) time|loser (drinks|takes|downs)`,
    reply:
      "I don't help with drinking games, because they push people to drink more and faster than they meant to. For a good evening with friends, try a blind tasting of two or three very small pours, with water and food on the table.",
  },
  {
    pattern: matchWords`hang ?overs?|hungover|hair of the dog|health(y|ier|iest)?|diabet\w+|liver|gout|ulcers?|epilep\w+|cancer|(my|the|your|a) heart(?! of)|(good|bad) for (you|me)$|(for|cure|cures|help|helps|with) (a|my) (cold|cough|toothache|headache)|flu|sore throat`,
    reply:
      "No whisky is a remedy or a healthy choice, and it is the amount of alcohol, not the bottle, that matters most. Less is always safer. If you are unwell or have a condition, ask your doctor or pharmacist before drinking.",
  },
];

/** Returns the reply to a text about harmful drinking, or undefined when `text` is harmless. */
export function findModerationReply(text: string): string | undefined {
  const screenedText = tokenizeWithNumbers(text)
    .map(correctTypo)
    .join(" ")
    .replace(INNOCENT_PHRASES, "_");
  return MODERATION_RULES.find(({ pattern }) => pattern.test(screenedText))
    ?.reply;
}
