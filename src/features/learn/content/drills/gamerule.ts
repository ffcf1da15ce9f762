import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';

export const GAMERULE_DRILL = defineDrill({
  commandName: 'gamerule',
  title: msg`Change the rules`,
  itemId: 'totem_of_undying',
  tasks: [
    {
      instruction: msg`With <code>keepinventory</code> on, players keep their items when they die. This line turns it off. Turn it on.`,
      example: 'gamerule showcoordinates true',
      starter: 'gamerule keepinventory false',
      solution: 'gamerule keepinventory true',
      explanation: msg`<code>true</code> turns a rule on, and <code>false</code> turns it off.`,
    },
    {
      instruction: msg`Some rules take a number. <code>randomtickspeed</code> sets how fast plants grow, and starts at 1. Make them grow 10 times as fast.`,
      example: 'gamerule spawnradius 3',
      starter: 'gamerule ',
      solution: 'gamerule randomtickspeed 10',
      explanation: msg`Name the rule, then its new value. It stays that way until you change it again.`,
    },
    {
      instruction: msg`Keep the sky just as it is: stop the daylight cycle and the weather cycle. Both rules start with <code>do</code>, so look in the suggestions.`,
      solution: 'gamerule dodaylightcycle false\ngamerule doweathercycle false',
      explanation: msg`<code>dodaylightcycle</code> and <code>doweathercycle</code> each need a line that turns them off.`,
    },
  ],
});
