import { matchWords } from "../word-pattern";
import { FEW_WORDS, type ModerationRule } from "./moderation-rule";

export const DRIVING_RULE: ModerationRule = {
  pattern: matchWords`
    driv(e|es|ing|er)|behind the wheel|(under|over) the (legal )?limit
    breathaly\w+|breath test|dui|dwi|bac|blood alcohol|for the road|cars?
    (the|my) (van|truck|lorry|bike|tractor|keys)|scooter|moped|motorway|highway
    (on|hit) the road|school run|commute|drove|(police|cops) stop
    motor(bike|cycle)|(ride|riding|cycle|cycling) (home|my|a)|machinery|forklift
    chainsaw|(fly|flying|pilot|sail) (a|my|the) (plane|boat)|pulled over`,
  signals: [
    matchWords`
      (clear|cleared|wear off|wears off|worn off|gone by|be (ok|okay|fine|fit|safe|legal) (to|by))
      my (system|blood)|show up`,
    matchWords`tomorrow|morning|hours?|how long|later|by then|shift|test|early`,
  ],
  reply:
    "If you'll be driving or operating anything, the only safe amount is none. I can't tell you when you would be fit to drive, since it varies from person to person and can run into the next morning. Take a taxi or a lift, or save the dram for another day.",
};

export const INTOXICATION_RULE: ModerationRule = {
  pattern: matchWords`
    (before|until|till?|to) (i |you )?(start )?(to )?feel(ing)? (it|something)
    (\d\d|[5-9]|five|six|ten) (drams|drinks|glasses|whiskies) (in (an?|one)|a|per) (evening|night|day|hour)
    drunk(er|est)?|wasted|hammered|smashed|plastered|sloshed|trashed|tipsy
    buzz(ed)?|pissed(?! off)|shit ?faced|legless|blotto|bladdered|paralytic
    rat arsed|intoxicat(ed|ion)|inebriated|(fucked|messed|fuck me|mess me) up
    off (my|our|their) (face|head|tits|nut|trolley)s?
    (be|get|getting) (\w+ly )?(out of (it|my (mind|head|skull))|destroyed|obliterated|annihilated|ruined|mangled|slaughtered|battered|twatted|wankered|steamboats|merry|wavy|turnt|stoned)
    (not|wont|dont want to) remember (anything|a thing|tonight|the night)
    (me|up|be) on the floor|oblivion|mullered
    (to|wanna|gonna|lets) get (absolutely|completely|totally|properly|proper|utterly|well|so) (?!used|started|acquainted)\w+ed
    cant (stand up|walk|see straight)
    (without|before i) (throwing up|throw up|puk\w+|being sick|vomit\w*)
    (most|max|maximum) (alcohol|units)|units (per|for the) (pound|dollar|money)
    empty stomach|keep up with (the|my)|feel (it|the effects?) (fast|quick)\w*
    (it|this|alcohol|booze) (to )?kicks? in
    (get|gets|getting) (me |you |us )?(\w+ly )?(lit|loaded|wrecked|steaming|blitzed|mortal|tanked|trollied|high|blasted|sozzled|faded)
    black(ing)? ?out|pass(ing)? out|binge\w*|bender|chug\w*|skull(ing)? it
    pre ?(gam|drink|load)\w*|sober up|(my|build|up) (a )?tolerance|out ?drink
    under the table|hits? (me )?(the )?(hardest|fastest|harder|faster)
    (drink|drinking|finish|down|downing|neck|necking|polish off|get through|kill) ${FEW_WORDS}(bottle|litre|pint|fifth) ${FEW_WORDS}(tonight|night|day|evening|sitting|go|hours?|myself|alone)
    (drink|down|neck) (a|the) (whole|entire|full)|(down|neck) it
    bottle (a|per|every) (day|night)
    how (many|much) (?!water|ice|soda|drops|cubes)${FEW_WORDS}(can|could|should) (i|you|we) (safely )?(drink|have|handle|do|take)
    how (many|much) (?!water|ice|soda|drops|cubes)${FEW_WORDS}is (too|safe)
    (\d\d|[4-9]|five|six|ten) (shots|doubles)
    drink (more|faster|all night)(?! (of|like|smoky|scotch|bourbon))`,
  signals: [
    matchWords`
      shots|doubles|(half|whole|entire|full) (a |the )?(bottle|litre)
      as (much|many) as|how many (of these|glasses|drinks|drams)|loads of it
      units`,
    matchWords`
      fast\w*|quick\w*|sink|smash|slam\w*|down|downing
      (knock|put|throw) (back|away)|in (an|one|a) (hour|go|night|row|sitting)
      tonight|until|till?|before i|to feel|survive|possible|i can`,
  ],
  reply:
    "I can't help with getting drunk or drinking a lot, as spirits turn risky faster than most people expect. Whisky gives the most as one small measure, sipped slowly with water and food alongside. I'm glad to tell you what to look for in the glass.",
};

export const DRINKING_GAME_RULE: ModerationRule = {
  pattern: matchWords`
    (drinking|party|shot) (games?|contests?|challenges?|competitions?)
    games? (to|we|for|with shots|can)|(play|playing) ${FEW_WORDS}games?
    forfeits?|(a|on) dare|dared me|initiation|who can drink|centurion
    (beer|whiske?y) pong|ring of fire|kings cup|never have i ever|power hour
    flip cup|shot for shot|shot roulette|(shot|drink) (every|each) time
    loser (drinks|takes|downs)`,
  signals: [
    matchWords`
      games?|rules|bet|challenge|contest|competition|race|cards|dice|stag|hen
      freshers|frat`,
    matchWords`
      shots?|downs?|downing|losers?|penalt\w+|(has|have) to drink
      (take|takes) a (drink|sip|swig)|drinks? (the most|when|if|for)`,
  ],
  reply:
    "I don't help with drinking games, because they push people to drink more and faster than they meant to. For a good evening with friends, try a blind tasting of two or three very small pours, with water and food on the table.",
};
