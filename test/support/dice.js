import { hash } from 'node:crypto';

/** Random choices that are the same on every run with one seed. */
export function seededDice(seed) {
  let throws = 0;
  const hex = () => hash('md5', `${seed}:${throws++}`);
  const fraction = () => parseInt(hex().slice(0, 12), 16) / 2 ** 48;
  const whole = (least, most) => least + Math.floor(fraction() * (most - least + 1));
  return {
    whole,
    between: (least, most) => least + fraction() * (most - least),
    chance: (share) => fraction() < share,
    oneOf: (choices) => choices[whole(0, choices.length - 1)],
    uuid: () => hex().replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
}
