import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

interface QrCodeProps {
  text: string;
  size: number;
}

export function QrCode({ text, size }: QrCodeProps) {
  const code = encode(text, { ecc: 'M', border: 4 });
  const modules = code.data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
      <Path d={modules.join('')} fill="#000000" />
    </Svg>
  );
}
