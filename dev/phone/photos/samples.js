// Drawn photos for a computer with no camera. The person and the numbers are made up.

const svg = (width, height, body) => ({
  width,
  height,
  uri: `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"
      font-family="Arial, Helvetica, sans-serif" fill="#1F2937">${body}</svg>`,
  )}`,
});

const PERSON = `
  <rect width="900" height="1200" fill="#CFE0DC"/>
  <ellipse cx="450" cy="560" rx="228" ry="270" fill="#231A1C"/>
  <path d="M60 1200c10-220 130-300 300-330h180c170 30 290 110 300 330Z" fill="#A8324A"/>
  <path d="M372 730h156v150c-20 80-136 80-156 0Z" fill="#A86B45"/>
  <path d="M548 868c70 12 130 34 176 70L470 1200H250Z" fill="#E3A63B"/>
  <ellipse cx="270" cy="590" rx="26" ry="44" fill="#B5774E"/><ellipse cx="630" cy="590" rx="26" ry="44" fill="#B5774E"/>
  <circle cx="268" cy="646" r="14" fill="#F2C14E"/><circle cx="632" cy="646" r="14" fill="#F2C14E"/>
  <ellipse cx="450" cy="575" rx="178" ry="228" fill="#C18458"/>
  <path d="M450 385c-40 80-120 120-186 150-14-140 70-215 186-215s200 75 186 215c-66-30-146-70-186-150Z" fill="#231A1C"/>
  <circle cx="450" cy="505" r="10" fill="#A8202F"/>
  <g fill="#FFF"><ellipse cx="378" cy="578" rx="33" ry="18"/><ellipse cx="522" cy="578" rx="33" ry="18"/></g>
  <g fill="#231A1C"><circle cx="379" cy="577" r="16"/><circle cx="521" cy="577" r="16"/></g>
  <g fill="none" stroke-linecap="round">
    <path d="M338 538q38-22 76-4M486 534q38-18 76 4" stroke="#231A1C" stroke-width="10"/>
    <path d="M424 658q26 20 52 0" stroke="#96593A" stroke-width="8"/>
  </g>
  <path d="M386 702q64 18 128 0-20 52-64 52t-64-52Z" fill="#8E3140"/>
  <path d="M402 711q48 10 96 0-16 20-48 20t-48-20Z" fill="#FFF"/>`;

const cardPhoto = (x, y, width) => `<g transform="translate(${x} ${y}) scale(${width / 900})">${PERSON}</g>`;

const text = (x, y, size, words, more = '') =>
  `<text x="${x}" y="${y}" font-size="${size}" ${more}>${words}</text>`;
const BOLD = 'font-weight="bold"';
const CENTRED = `${BOLD} text-anchor="middle"`;

// Looks like a QR code and holds nothing.
function qrPattern(x, y, size) {
  const specks = Array.from({ length: 625 }, (_, cell) =>
    Math.sin(cell * cell) > 0 ? `M${cell % 25} ${Math.floor(cell / 25)}h1v1h-1Z` : '',
  );
  const eye = (left, top) => `<g transform="translate(${left} ${top})">
    <rect x="-1" y="-1" width="9" height="9" fill="#FFF"/>
    <path d="M0 0h7v7H0ZM1 1v5h5V1ZM2 2h3v3H2Z"/></g>`;
  return `<g transform="translate(${x} ${y}) scale(${size / 25})">
    <rect x="-1" y="-1" width="27" height="27" fill="#FFF"/>
    <path d="${specks.join('')}"/>${eye(0, 0)}${eye(18, 0)}${eye(0, 18)}</g>`;
}

const card = (paper, body) =>
  svg(
    1200,
    760,
    `<rect width="1200" height="760" fill="#6B5647"/>
    <rect x="16" y="16" width="1168" height="728" rx="36" fill="${paper}"/>${body}
    ${text(600, 450, 190, 'SAMPLE', `${CENTRED} fill="#B91C1C" opacity=".2" transform="rotate(-16 600 380)"`)}`,
  );

export const SAMPLES = {
  portrait: { label: 'Sample portrait', ...svg(900, 1200, PERSON) },
  aadhaar: {
    label: 'Sample Aadhaar card',
    ...card(
      '#FFFEFA',
      `<rect x="250" y="52" width="700" height="52" rx="26" fill="#F8B36B"/>
      <rect x="250" y="112" width="700" height="52" rx="26" fill="#8FCB94"/>
      ${text(600, 90, 32, 'नमूना पहचान पत्र', CENTRED)}${text(600, 149, 32, 'SAMPLE IDENTITY CARD', CENTRED)}
      ${cardPhoto(70, 210, 240)}
      ${text(350, 250, 38, 'नमूना कुमारी')}${text(350, 305, 38, 'Namuna Kumari', BOLD)}
      ${text(350, 365, 32, 'जन्म तिथि / DOB: 14/03/1992')}${text(350, 420, 32, 'महिला / Female')}
      ${qrPattern(910, 310, 215)}
      ${text(600, 622, 66, '0000 1111 4821', CENTRED)}
      <rect x="16" y="664" width="1168" height="6" fill="#C8372D"/>
      ${text(600, 718, 30, 'Not a real document', CENTRED)}`,
    ),
  },
  pan: {
    label: 'Sample PAN card',
    ...card(
      '#D5EAF7',
      `${text(70, 95, 42, 'नमूना कर कार्ड', BOLD)}${text(70, 145, 34, 'SAMPLE TAX CARD', BOLD)}
      ${text(1130, 120, 30, 'Not a real document', 'text-anchor="end"')}
      ${cardPhoto(70, 195, 180)}
      ${text(560, 255, 30, 'Permanent Account Number', 'text-anchor="middle"')}
      ${text(560, 335, 56, 'ABCDE1234F', CENTRED)}
      ${qrPattern(870, 205, 260)}
      ${text(70, 490, 26, 'नाम / Name')}${text(70, 535, 38, 'NAMUNA KUMARI', BOLD)}
      ${text(70, 635, 26, 'जन्म तिथि / Date of Birth')}${text(70, 680, 38, '14/03/1992', BOLD)}
      <path d="M520 670q20-70 34-10t36-24 30 10 40-14 70-4" fill="none" stroke="#1E3A6E" stroke-width="4"/>`,
    ),
  },
};

/** A sample as a camera would hand it over: a JPEG file. */
export async function photographSample(subject) {
  const { uri, width, height } = SAMPLES[subject];
  const drawing = Object.assign(new Image(), { src: uri });
  await drawing.decode();
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(drawing, 0, 0);
  return { uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' })), width, height };
}
