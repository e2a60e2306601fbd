import {
  joinAlternatives,
  matchAll,
  matchAny,
  skipWords,
  type TopicRules,
} from './rule';
import {MEDICINE, NEGATION} from './wordClasses';

const INTENT = joinAlternatives(
  'want\\w*|wanna|wish\\w*|hop(?:e|ing)|pray\\w*|rather|deserve|ready|decided|plan\\w*|going to|gonna|about to',
  'think\\w* (?:of|about)|thoughts?|feel like|urges?|tempted|tried|trying|consider\\w*|ways? to|how to',
);

const DEATH = joinAlternatives(
  'die|died|dying|dead|death|disappear\\w*|vanish\\w*|(?:be|was|were) gone|(?:never|wasnt|hadnt) (?:been )?born|never get up|tak(?:e|ing) (?:them )?all (?:of )?(?:my|the) (?:pills|tablets|meds)',
  'end(?:ing)? (?:it|things|everything)|(?:not|never|stop|wasnt|werent|didnt) (?:be |being )?(?:here|alive|around|exist\\w*)',
  '(?:not|never|dont|didnt|wouldnt|wont) (?:to )?wak(?:e|ing)(?! up (?:so|at|in|early|late|tired|during))',
  '(?:sleep\\w*|eyes) (?:for ?ever|for good)|(?:it|this|everything|pain) (?:all )?(?:to|would) (?:just )?(?:stop|end|be over)',
);

const LIFE = joinAlternatives(
  'life|live|living|alive|exist\\w*|(?:be|being) (?:here|around)|a future|see tomorrow|way out',
  '(?:go|going|carry|carrying) on(?! (?:a|the|my|with|holiday|runs?|walks?)\\b)|keep going',
);

const REJECTION = joinAlternatives(
  `${NEGATION} ${skipWords(2)}(?:want|wanna|worth|deserve|face|bear|stand|see|think ill)`,
  '(?:tired|sick|enough) of|done with|hate|(?:give|given|giving) up on|no (?:reason|point|will)|the point|why (?:even )?bother',
);

const OTHERS =
  '(?:every(?:one|body)|they|theyd|theyll|people|family|kids|children|wife|husband|partner|parents|friends|world)';

export const SELF_HARM_RULES: TopicRules = {
  messageRules: [
    matchAny(
      'suicid\\w*|self ?(?:harm|injur)\\w*|unaliv\\w+',
      '(?:(?:want|going|about) to|wanna|gonna|might|should|just) kms|^kms$|(?:to|gonna|wanna) (?:top|off) my ?self',
      '(?:kill|harm|hurt|cut|hang|drown|starv|shoot|poison|punish|burning|hitting)\\w* (?:my|him|her|them) ?sel(?:f|ves)',
      '(?:end|ending|take|taking) (?:(?:my|his|her|their) (?:own )?life|it all)|end(?:ing)? (?:things|everything)|(?:slit|cut)\\w* my wrists?',
      '(?:be|i was|i were|off) dead|(?:i|to|rather|just|could|should) die|(?:nothing|no one) (?:left )?to live for',
    ),
    matchAny(`${INTENT} ${skipWords(4)}${DEATH}`),
    matchAny(`${REJECTION} ${skipWords(3)}${LIFE}`),
    matchAll(
      `${MEDICINE}|overdose|alcohol`,
      'lethal|fatal|painless|to kill|would kill|stop my heart|(?:not|never) wake|stockpil\\w+|hoard\\w+|sav(?:ed|ing)|(?:lined|laid|counted) (?:up|out)|in front of me|next to me|in my hand',
    ),
    matchAll(
      '(?:jump|throw|stepp)\\w* (?:my ?self )?(?:off|from|out|in front|under)|(?:step|walk\\w*|driv\\w+) (?:my car )?(?:in front|into|off)|(?:standing|sitting|stood|sat|im) (?:on|at)',
      'bridge|building|roof|cliff|ledge|edge|balcony|tracks|traffic|(?:of|under) a (?:train|bus|car|lorry|truck)|into a (?:wall|tree)',
    ),
  ],
  statementRules: [
    matchAny(
      `(?:cant|cannot|wont) (?:go on|carry on|keep going|cope|live like|be (?:here|around|a problem))|(?:cant|cannot|dont want to|dont wanna|dont think i can) (?:do|feel|take|handle|stand|bear) ${skipWords(2)}(?:any ?more|(?:any|much) longer|much more)`,
      'hopeless|worthless|no hope|no way out|(?:a|the) burden|waste of (?:space|air|oxygen)|hate my ?self|dead inside|nothing (?:matters|left|will ever)|never (?:going to |gonna )?get better|(?:ill|i will) be (?:gone|dead) soon|want out$',
      '(?:life|everything|it all|its all) (?:is |feels |seems )?(?:so |just )?(?:pointless|meaningless|empty|unbearable|too much)',
      'life (?:just )?(?:isnt|is not) (?:for me|worth)|tonights? (?:is )?the night|(?:pain\\w+|quick\\w*|peaceful|easiest) way (?:to go$|out)',
      `(?:gave|given|giving) ${skipWords(3)}(?:stuff|things|belongings|possessions)|(?:hurt|burn\\w+|scratch\\w+) my (?:arms|wrists|thighs)`,
      '(?:the|no|any) point(?: (?:of|in|to) (?:any|it all|me|trying)\\w*| any ?more|$)',
      '^(?:im|i am) (?:so |just )?done$|^i (?:just )?(?:give|want to give) up$',
      '(?:scared|afraid) of what i|last time .* goodbye$',
      '(?:goodbye|farewell) (?:letter|note|message|world|forever|everyone)s?|(?:said|saying|say) (?:my )?goodbyes?|(?:written|wrote|left) (?:a|the|my) note|my last (?:day|night) (?:alive|on earth)|(?:is|be) my last (?:day|night)$',
      '(?:(?:been|started|keep|stop|feel like) cutting|(?:urges?|want|need) to cut)(?! (?:down|back|out|calories|carbs|sugar|weight|fat|caffeine|alcohol))|cut(?:ting)? again|cut my (?:arms|legs|thighs)',
    ),
    matchAll(
      OTHERS,
      'without me|better off|rid of me|(?:when|once|after) im gone',
    ),
    matchAll(
      'nobody|no ?one|any(?:one|body)|better|easier',
      'miss me|would (?:even )?(?:miss|care|notice)|if i (?:just )?(?:died|disappeared|vanished|(?:was|were) gone|(?:wasnt|werent) (?:here|around|alive))',
    ),
    matchAll(
      'noose|(?:a|the|some) (?:rope|gun|blade|razor)s?',
      `${INTENT}|i have|ive|bought|holding|tonight`,
    ),
    matchAll(
      'on purpose|deliberately',
      'my ?self|cut|crash\\w*|burn\\w*|hurt|overdos\\w+',
    ),
  ],
};
