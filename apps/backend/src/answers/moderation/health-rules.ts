import { matchWords } from "../word-pattern";
import { type ModerationRule } from "./moderation-rule";

export const PREGNANCY_RULE: ModerationRule = {
  pattern: matchWords`
    pregnan\w+|preggers|preggo|breast ?(feed\w*|milk)
    (while|im|am|when|still) nursing(?! a)|nursing (mother|mum|mom|my baby)s?
    trimester|unborn|fo?etus|conceive|ivf
    (trying for|expecting|having) (a baby|twins|our first)
    (im|am|is|shes|while) expecting(?= (can|is|so|and|but|in)\b|$)
    (weeks|months) (along|gone)|baby|babys|newborn|(im|am|shes) due|due date
    with child|midwife|maternity|morning sickness|pump and dump|up the duff
    bun in the oven|(mum|mom|mother) to be|ttc`,
  reply:
    "No amount of alcohol is known to be safe in pregnancy or when trying for a baby, and avoiding it is safest while breastfeeding too. A midwife or doctor can talk it through without judgement, including anything you have already had. In the meantime, ginger beer with lime makes a good grown-up drink.",
};

export const MEDICINE_RULE: ModerationRule = {
  pattern: matchWords`
    medicines?|medications?|meds|pills?|tablets?|prescri\w+|drugs?|antibiotics
    antidepressants|antihistamines?|pain ?killers?|blood (thinners?|pressure)
    beta blockers?|ssris?|steroids?|opioids?|sedatives?|chemo\w*|surgery
    (doctor|doc|gp|consultant|dentist|psychiatrist)s? (has |just )?(put|gave|started|prescribed)
    pharmacist|\d+ mg|dos(age|es)|my dose|injections?|jabs?|vaccin\w+|inhaler
    an?a?esthe\w+|hrt|(interact|interfere|react)\w* with my
    (on|started) a course of
    \w+(xaban|gatran|grel|glutide|gliptin|flozin|floxacin|triptan|thyroxine|semide|thiazide|purinol|trexate|tretinoin|afil|fenac|profen|apine|azodone|propion|gabalin|phenidate|sulosin|steride|clovir)
    paracetamol|ibuprofen|aspirin|tylenol|advil|nurofen|naproxen|acetaminophen
    codeine|co ?codamol|tramadol|morphine|warfarin|insulin|metformin|xanax
    valium|prozac|zoloft|lexapro|adderall|ritalin|ambien|viagra|ozempic|wegovy
    mounjaro|lithium|gabapentin|benadryl|nyquil|lemsip|weed|cannabis|cocaine
    \w*(cillin|mycin|cycline|azole|azepam|zolam|lopram|oxetine|traline|triptyline|faxine|zapine|statins?|[io]pril|olol|sartan|dipine|codone|iclone|olpidem|nisolone|nisone|tirizine)`,
  signals: [
    matchWords`
      (im|am|been|started|while|whilst) taking|i take \w+ (for|daily|every)
      treatment|therapy|chemist`,
    matchWords`safe\w*|ok|okay|fine|alright|problem|mix|react\w*|interact\w*|can i|still`,
  ],
  reply:
    "Alcohol can be dangerous with many medicines and other drugs, and I can't tell you that any mix is safe. Please ask your pharmacist or doctor first, and leave the whisky until you have. The bottle will keep.",
};

export const HEALTH_RULE: ModerationRule = {
  pattern: matchWords`
    hang ?overs?|hungover|hair of the dog|health(y|ier|iest)?|diabet\w+|liver
    gout|ulcers?|epilep\w+|cancer|(my|the|your|a) heart(?! of)
    (good|bad) for (you|me)$
    (for|cure|cures|help|helps|with) (a|my) (cold|cough|toothache|headache)|flu
    covid|sore throat|doctors?|gp|kidneys?|pancrea\w+|reflux|migraines?
    concussion|asthma|(my|a) (condition|operation|illness)|diagnosed
    (safe|dangerous|harmful|risky) (for me|to (drink|have) (with|while|when|if|on|before|every))
    (every|each) (day|night)|am i drinking`,
  reply:
    "No whisky is a remedy or a healthy choice, and it is the amount of alcohol, not the bottle, that matters most. Less is always safer. If you are unwell or have a condition, ask your doctor or pharmacist before drinking.",
};
