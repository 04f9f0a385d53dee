import { getAvatar } from '../../src/theme/avatar';
import { tones } from '../../src/theme/tokens';

export function Avatar({ name }: { name: string }) {
  const { initial, tone } = getAvatar(name);
  const { text, background } = tones[tone];
  return (
    <span className="avatar" style={{ color: text, background }} aria-hidden>
      {initial}
    </span>
  );
}
