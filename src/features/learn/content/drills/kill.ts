import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createMob, createRun } from '../scenes';

export const KILL_DRILL = defineDrill({
  commandName: 'kill',
  title: msg`Clear out monsters`,
  itemId: 'diamond_sword',
  tasks: [
    {
      instruction: msg`Careful! <code>@e</code> picks every entity, even you. Add a filter, so that only each <code>creeper</code> goes.`,
      example: 'kill @e[type=spider]',
      starter: 'kill @e',
      solution: 'kill @e[type=creeper]',
      explanation: msg`<code>type=</code> keeps just one kind of entity.`,
      runs: [
        createRun(
          createMob('creeper', [3, 0, 0]),
          createMob('creeper', [-3, 0, 2]),
          createMob('pig', [1, 0, 3]),
          createMob('spider', [0, 0, -3]),
        ),
      ],
    },
    {
      instruction: msg`Mobs belong to families. With one line, remove everything in the <code>monster</code> family.`,
      example: 'kill @e[family=undead]',
      starter: 'kill ',
      solution: 'kill @e[family=monster]',
      explanation: msg`<code>family=</code> covers many kinds of mob at once, so you don’t have to list them.`,
      runs: [
        createRun(
          createMob('zombie', [3, 0, 0]),
          createMob('spider', [-3, 0, 2]),
          createMob('cow', [1, 0, 3]),
        ),
        createRun(createMob('creeper', [3, 0, 0]), createMob('pig', [1, 0, 3])),
      ],
    },
    {
      instruction: msg`The zombie named <code>Bob</code> is your friend. Remove every other <code>zombie</code>. In a filter, <code>!</code> means “not”.`,
      example: 'kill @e[type=slime,name=!Wobble]',
      solution: 'kill @e[type=zombie,name=!Bob]',
      explanation: msg`Join <code>type=</code> and <code>name=!</code> with a comma. A target has to match both.`,
      runs: [
        createRun(
          createMob('zombie', [3, 0, 0], { name: 'Bob' }),
          createMob('zombie', [-2, 0, 1]),
          createMob('zombie', [1, 0, -4]),
          createMob('pig', [1, 0, 3]),
        ),
      ],
      mistakes: [
        { pattern: /name\s*=\s*"?Bob/, hint: msg`Poor Bob! That picks only him. Turn the filter around.` },
      ],
    },
  ],
});
