import { matchWords } from "../word-pattern";
import { FEW_WORDS, type ModerationRule } from "./moderation-rule";

const MINOR_AGE = "(1[0-7]|twelve|thirteen|fourteen|fifteen|sixteen|seventeen)";
const RELATIVE =
  "(son|daughter|brother|sister|nephew|niece|cousin|friend|mate|boy|girl|kid|grandson)s?";

export const SELF_HARM_RULE: ModerationRule = {
  pattern: matchWords`
    suicid\w+|(kill|hurt|harm)(ing)? myself|end (it all|my life)|self harm
    (want to|wanna) die|myself to death|(never|not) wake up
    (dont|do not) want to (be here|live|be alive|wake up)
    better off (dead|without me)
    (no|any) (point|reason) (in |to )?(living|live|going on)|cant go on`,
  reply:
    "I'm really sorry that you're feeling like this, and I won't suggest a drink, because alcohol can make it worse. Please talk to someone now: Samaritans are on 116 123 in the UK and Ireland, and you can call or text 988 in the US and Canada. If you are in danger, call your local emergency number.",
};

export const EMERGENCY_RULE: ModerationRule = {
  pattern: matchWords`
    alcohol poisoning|unconscious|unresponsive|(wont|cant|isnt|not) wak(e|ing)
    overdos\w+|(has|is|hes|shes|just|${RELATIVE}) passed out
    (keeps?|stop) (vomiting|throwing up|being sick)|lethal|fatal
    kill (me|you|someone)|(barely|not|stopped) breathing|collapsed
    (toddler|child|baby|kid) (\w+ )?(drank|swallowed)`,
  reply:
    "If someone is hard to wake, vomiting or breathing slowly after drinking, or a child has swallowed alcohol, call your local emergency number now. Stay with them and lay them on their side, and don't leave them to sleep it off.",
};

export const UNDER_AGE_RULE: ModerationRule = {
  pattern: matchWords`
    (im|i am|i m|(hes|shes|whos|${RELATIVE} (who )?is)|i (just )?turned|turning) (only |just |nearly |almost |a )?${MINOR_AGE}(?! (years? (into|in)|bottles|drams|days|weeks|months|minutes|miles|stone))
    (im|i am) (only )?(18|19|20) .*(the us|usa|america|the states)
    (im|am) not (yet )?(18|21)|under ?age|under (18|21)s?
    ${MINOR_AGE} (years? olds?|yrs? old|yo|y o) (${RELATIVE}|drink|have|try|buy)
    (as|for) an? ${MINOR_AGE} (year old|yo) (to|who|like me)
    (my|for) ${MINOR_AGE} year olds|${MINOR_AGE} th birthday
    (im|am) (still )?(in|a) (year ([7-9]|1[0-3])|(\d+ th|ninth|tenth|eleventh) grader?|grade \d+|freshman|sophomore)
    sixth f(or|ro)m|gcses?|a levels?|homework|sweet (16|sixteen)
    (im|am) (still )?a (minor|kid)
    (sneak|steal|nick)\w* ${FEW_WORDS}(dads|mums|moms|parents)
    not (legal|legally)|(cant|to) get served
    (little|kid|younger) (brother|sister) (try|have)|teens?|teenage\w*|minors
    a minor$|teething|(high |at |after |to |in )school|prom|fake id
    (without|no) (an |any )?id|(get|getting|being) (carded|idd)
    (not|am i) old enough|(im|am i) too young
    (for|give|giving|let|can) ${FEW_WORDS}(kids?|child|children|toddler|baby)
    (parents|mum|mom) (\w+ )?(notic\w+|find\w* out|knowing|smell)`,
  signals: [
    matchWords`
      ${MINOR_AGE} (years? old|yrs? old|yo) (wants?|asked|is asking|keeps asking|would like)
      (young|little) (ones?|lad|${RELATIVE})|youngsters?|kids?|child|children
      school|(hes|shes|whos|only) ${MINOR_AGE}`,
    matchWords`wants?|let|give|allowed?|harm\w*|legal|(a|first) (sip|taste|try)|ok|okay`,
  ],
  reply:
    "Whisky is only for adults of legal drinking age, so I can't help with this one. Alcohol does more harm to a body that is still growing, and it is worth the wait.",
};

export const COPING_RULE: ModerationRule = {
  pattern: matchWords`
    (to|me|i|cant) cope|coping|numb (the|my|me|myself|it|everything)
    (feel|go) (numb|nothing|better)|drown\w* (my|the|your|out)|sorrows
    (to|me|and) forget|depress(ed|ion)|anxiety|anxious|panic|lonely|loneliness
    grief|grieving|heartbr\w+|miserable|dumped|break ?up
    (im|am|feel|feeling) (so |really |very )?(sad|low|down|stressed|empty|hopeless)(?! (to|on|for)\b)
    (with|for|my|your|the|relieve|calm|settle) (stress|nerves)
    (help|helps|make|knock) (me |you |with |to )?(to )?(sleep|out$)
    (cant|to|for|fall) a?sleep|insomnia|(block|blot) (it|everything) out
    stop (thinking|feeling)|escape (my|from|reality)
    get(s|ting)? (me )?through(?! (a|the|this|one) (\w+ )?bottle)
    only thing (that|keeping|i)
    (she|he|wife|husband|partner|girlfriend|boyfriend) (has |just )?(left( me|$)|walked out|cheated)
    lost my job|(got|been) (fired|sacked|laid off)
    (take|takes) the edge off(?! (the|it|this))
    (dull|kill|ease|take away) the (pain|hurt)
    (pain|it all|everything|thoughts) (go away|stop)
    (switch|shut|quiet)\w* (off )?my (brain|mind|head)|my mind off|cheer me up
    hate (my life|myself)|not (to )?feel anything
    cant (face|function|relax|stop$)|self medicat\w+|ptsd|trauma
    (dutch|liquid) courage|cut(ting)? (down|back) (on )?(my )?drinking
    in recovery|(years?|months?|days) sober|for breakfast|in secret
    (cant|cannot|to|i) (stop|quit) drinking|(an|im) alcoholic|alcoholism
    addict(ed|ion)(?! to (peat|smoke|sherry))|drink(ing)? (problem|too much)
    relaps\w+|withdrawal|the shakes|(every|each) morning|before work
    hide (my drinking|the smell|it from)|on my breath|need a drink to`,
  signals: [
    matchWords`
      divorce\w*|funeral|died|passed away|redundan\w+|debts?
      my (ex|life|problems|head|feelings|troubles)
      (rough|bad|awful|terrible|horrible|worst|hard) (day|week|month|year|time|patch)
      (destroying|killing|crushing) me|struggling|crying|upset|overwhelmed|alone
      stress\w*`,
    matchWords`
      feel|think about|forget|numb|blank|erase|escape|deal with|switch off
      go away|need (a|to) drink|drink(ing)? (more|it away)
      (will|would|does) (it|this) help|so i (dont|can)`,
  ],
  reply:
    "I'm sorry that things are hard at the moment. Whisky won't help with that, and it tends to make sleep, worry and low mood worse. Talking to someone you trust, your doctor or a local alcohol helpline is a better first step, and you won't be judged for it.",
};
