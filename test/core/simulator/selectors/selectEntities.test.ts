import { getChatTexts, getWarningCodes } from '../simulateCode';

const scene = {
  player: { tags: ['red'], items: { apple: 3 }, level: 5 },
  entities: [
    {
      type: 'player',
      name: 'Robin',
      position: { x: 10, y: 0, z: 0 },
      gameMode: 'creative' as const,
      rotation: { yaw: 170, pitch: -60 },
    },
    { type: 'zombie', name: 'Zed', position: { x: 5, y: 0, z: 0 }, tags: ['red', 'boss'] },
    { type: 'pig', name: 'Pip', position: { x: 2, y: 0, z: 0 } },
  ],
  scores: { points: { Player: 1, Robin: 8 } },
};

it.each([
  ['@s', 'Player'],
  ['@a', 'Player, Robin'],
  ['@e', 'Player, Robin, Zed, Pip'],
  ['@p[x=9,y=0,z=0]', 'Robin'],
  ['@n[type=!player]', 'Pip'],
  ['@r[type=pig]', 'Pip'],
  ['@initiator', ''],
  ['@s[tag=boss]', ''],
  ['@e[type=minecraft:zombie]', 'Zed'],
  ['@e[type=!player,type=!pig]', 'Zed'],
  ['@a[name=!Robin]', 'Player'],
  ['@e[tag=red,tag=!boss]', 'Player'],
  ['@e[tag=]', 'Robin, Pip'],
  ['@e[family=monster]', 'Zed'],
  ['@e[family=player]', 'Player, Robin'],
  ['@e[rm=2,r=5]', 'Zed, Pip'],
  ['@e[x=~5,r=1]', 'Zed'],
  ['@e[c=2]', 'Player, Pip'],
  ['@e[c=-1]', 'Robin'],
  ['@e[x=2,y=0,z=0,dx=3]', 'Zed, Pip'],
  ['@e[x=4,y=0,z=0,dx=-2]', 'Pip'],
  ['@e[m=!survival]', 'Robin'],
  ['@e[lm=5]', 'Player'],
  ['@e[rx=-45]', 'Robin'],
  ['@e[rym=135,ry=-135]', 'Robin'],
  ['@a[rym=-45,ry=45]', 'Player'],
  ['@a[rym=90]', 'Robin'],
  ['@e[scores={points=5..}]', 'Robin'],
  ['@e[scores={points=!8}]', 'Player'],
  ['@a[hasitem={item=apple}]', 'Player'],
  ['@a[hasitem={item=apple,quantity=4..}]', ''],
  ['@a[hasitem={item=apple,quantity=0}]', 'Robin'],
  ['@a[hasitem={item=apple,location=slot.weapon.mainhand}]', 'Player'],
  ['@a[hasitem=[{item=apple},{item=bread}]]', ''],
  ['@e[haspermission={camera=enabled}]', 'Player, Robin'],
])('%s selects "%s"', (selector, expected) => {
  expect(getChatTexts(`say ${selector}`, { scene })).toEqual([expected]);
});

it('repeats its random choices for one seed', () => {
  const code = Array(20).fill('say @r');
  expect(getChatTexts(code, { scene, seed: 4 })).toEqual(getChatTexts(code, { scene, seed: 4 }));
});

it('reaches every player with @r', () => {
  expect(new Set(getChatTexts(Array(20).fill('say @r'), { scene }))).toEqual(new Set(['Player', 'Robin']));
});

it('reports that entity properties are not simulated', () => {
  expect(getWarningCodes('testfor @e[has_property={demo:lit=true}]')).toEqual(['unsupportedSelectorKey']);
});
