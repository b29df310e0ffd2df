export interface SampleArtwork {
  /** What an image classifier would report. */
  labels: string[];
  /** A complete 800 × 600 SVG document that stands for a photo. */
  svg: string;
}

function drawArtwork(
  labels: string[],
  [top, bottom]: [string, string],
  shapes: string,
): SampleArtwork {
  const gradient = `<linearGradient id="s" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>`;
  return {
    labels,
    svg: `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 800 600"><desc>${labels.join(',')}</desc>${gradient}<path d="M0 0h800v600H0z" fill="url(#s)"/>${shapes}</svg>`,
  };
}

function drawEach(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_shape, index) => drawShape(index)).join('');
}

function drawTulip(index: number): string {
  const fill = ['#E4572E', '#F2A541', '#D1345B', '#F07857'][index % 4];
  return `<g transform="translate(${60 + index * 86} ${190 + ((index * 83) % 150)}) rotate(${((index * 7) % 15) - 7})"><path d="M0 40v480" stroke="#3F7A4D" stroke-width="9"/><path d="M0 330C-10 240-40 190-70 160c-6 80 20 140 70 170z" fill="#58955F"/><path d="M-44-62l24 26 20-38 20 38 24-26c14 70-4 112-44 112s-58-42-44-112z" fill="${fill}"/><path d="M0-74c26 44 26 90 0 124-26-34-26-80 0-124z" fill="#FFF" opacity=".2"/></g>`;
}

function drawHouse(index: number): string {
  const fill = ['#E9B44C', '#C8553D', '#F3E3C3', '#4F8A8B', '#E58F65', '#7C9CBF'][index % 6];
  const height = 220 + ((index * 67) % 120);
  const windows = drawEach(
    6,
    (pane) =>
      `<rect x="${18 + (pane % 2) * 42}" y="${26 + Math.floor(pane / 2) * 62}" width="22" height="38" rx="4" fill="#2F3E4E" opacity=".75"/>`,
  );
  return `<g transform="translate(${index * 100} ${460 - height})"><path d="M0 0h100v${height}H0z" fill="${fill}"/><path d="M-4 0l18-28h72l18 28z" fill="#9C3F2B"/>${windows}</g><path d="M${index * 100} 476h100v${height / 4}h-100z" fill="${fill}" opacity=".22"/>`;
}

export const SAMPLE_ARTWORK = {
  dog: drawArtwork(
    ['dog', 'pet', 'grass'],
    ['#BFE0E4', '#F3F0D8'],
    `<circle cx="90" cy="300" r="130" fill="#8DB98A"/><circle cx="720" cy="280" r="160" fill="#79AB7C"/><path d="M0 380q400-60 800 10v210H0z" fill="#A9CB86"/><path d="M520 540q110-20 100-130" stroke="#B9713A" stroke-width="30" stroke-linecap="round" fill="none"/><path d="M265 600c-5-140 45-230 135-230s140 90 135 230z" fill="#B9713A"/><path d="M340 600c-10-110 15-190 60-190s70 80 60 190z" fill="#FBF4E8"/><path d="M315 385q85 55 170 0l8 28q-93 55-186 0z" fill="#17696B"/><circle cx="400" cy="452" r="15" fill="#F2C14E"/><ellipse cx="400" cy="265" rx="122" ry="128" fill="#C98246"/><path d="M386 140h28c0 90 62 130 62 180 0 46-36 72-76 72s-76-26-76-72c0-50 62-90 62-180z" fill="#FBF4E8"/><path d="M322 160c-70 0-112 90-100 170 8 46 66 42 76-6 8-50 10-110 24-164zm156 0c70 0 112 90 100 170-8 46-66 42-76-6-8-50-10-110-24-164z" fill="#7A4423"/><g fill="#2B1D14"><circle cx="350" cy="248" r="15"/><circle cx="450" cy="248" r="15"/><path d="M372 296q28-14 56 0c0 22-14 34-28 34s-28-12-28-34z"/></g><g fill="#FFF"><circle cx="355" cy="243" r="5"/><circle cx="455" cy="243" r="5"/></g><path d="M382 354h36v20a18 18 0 0 1-36 0z" fill="#E5737A"/><path d="M358 344q24 22 42 0 18 22 42 0" stroke="#2B1D14" stroke-width="6" stroke-linecap="round" fill="none"/>`,
  ),
  flowers: drawArtwork(['flower', 'garden'], ['#EAF1D9', '#7FAE78'], drawEach(9, drawTulip)),
  coffee: drawArtwork(
    ['coffee', 'cup', 'food'],
    ['#B9814F', '#8A5A34'],
    `${drawEach(5, (index) => `<path d="M0 ${70 + index * 120}h800" stroke="#6E4425" stroke-width="3" opacity=".45"/>`)}<circle cx="416" cy="320" r="232" fill="#3A2110" opacity=".3"/><circle cx="400" cy="300" r="230" fill="#1F7476"/><circle cx="400" cy="300" r="186" fill="#186062"/><rect x="520" y="274" width="104" height="52" rx="26" fill="#EFE6D6"/><circle cx="400" cy="300" r="150" fill="#FBF6EC"/><circle cx="400" cy="300" r="128" fill="#8C4E24"/><circle cx="400" cy="300" r="112" fill="#C58745"/><path d="M400 385c-110-66-92-156-34-150 18 2 30 14 34 28 4-14 16-26 34-28 58-6 76 84-34 150z" fill="#FBF1DD"/>`,
  ),
  pastries: drawArtwork(
    ['food', 'pastry'],
    ['#E7EEF3', '#CFDDE8'],
    `${drawEach(20, (index) => `<path transform="translate(${(index % 5) * 200} ${Math.floor(index / 5) * 200})" d="M0-70Q14-14 70 0 14 14 0 70-14 14-70 0-14-14 0-70z" fill="#5C86B0" opacity=".55"/>`)}<circle cx="410" cy="314" r="262" fill="#27445F" opacity=".18"/><circle cx="400" cy="300" r="260" fill="#FFFDF8"/>${drawEach(3, (index) => `<g transform="rotate(${index * 120 + 15} 400 300) translate(400 182)"><circle r="98" fill="#B9772F"/><circle r="86" fill="#E0A552"/><circle r="70" fill="#F6CF5B"/><g fill="#7A3E17" opacity=".8"><ellipse cx="-18" cy="-14" rx="24" ry="16"/><ellipse cx="26" cy="18" rx="15" ry="11"/><circle cx="-14" cy="34" r="7"/></g></g>`)}`,
  ),
  sunset: drawArtwork(
    ['sunset', 'sea', 'pier'],
    ['#5B4B8A', '#FFB067'],
    `<circle cx="400" cy="330" r="150" fill="#FFD9A0" opacity=".3"/><circle cx="400" cy="330" r="84" fill="#FFE3A8"/><path d="M0 340h800v260H0z" fill="#3E4F7C"/>${drawEach(7, (index) => `<rect x="${310 - index * 22}" y="${354 + index * 32}" width="${180 + index * 44}" height="7" rx="4" fill="#FFC98A" opacity="${0.8 - index * 0.1}"/>`)}<path d="M0 340v-50q90-36 220 50zm800 0v-34q-80-22-170 34z" fill="#463B68"/><path d="M376 400h48l130 200H246z" fill="#241F3A"/>`,
  ),
  mountains: drawArtwork(
    ['mountain', 'lake', 'sky'],
    ['#7FB5DA', '#F6E9D4'],
    `<path d="M0 380l150-190 90 90 160-190 150 200 90-100 160 190z" fill="#7486A3"/><path d="M400 90l150 200-70 90H370l50-130z" fill="#5B6C8B"/><path d="M400 90l72 96-48-18-24 40-30-36-46 8zM150 190l46 46-40-6-22 22-22-14z" fill="#FFF"/><path d="M0 370h800v230H0z" fill="#4E9BA3"/><path d="M0 330q170 10 330 70H0zm800 0q-170 20-290 70h290z" fill="#3E7259"/><path d="M0 520q300-50 800 40v40H0z" fill="#7DA65B"/>${drawEach(4, (index) => `<path transform="translate(${70 + index * 52} ${400 + (index % 2) * 34})" d="M0 0l38 130h-76z" fill="#27523F"/>`)}`,
  ),
  town: drawArtwork(
    ['building', 'river', 'city'],
    ['#A9D3E8', '#FBEBD3'],
    `<path d="M0 460h800v140H0z" fill="#2F6F82"/>${drawEach(8, drawHouse)}<path d="M0 452h800v24H0z" fill="#B8A88E"/><path d="M270 520q110 30 240-10-20 56-120 56t-120-46z" fill="#2B1D14"/>`,
  ),
  beach: drawArtwork(
    ['beach', 'sea', 'sky'],
    ['#8FCBE6', '#F7F2E2'],
    `<circle cx="230" cy="130" r="50" fill="#FFF6D6"/><path d="M0 270h800v330H0z" fill="#2E97A5"/><path d="M0 450q260-10 420-90t380-50v290H0z" fill="#7FCFCB"/><path d="M0 520q280 0 450-110t350-60v250H0z" fill="#FFF"/><path d="M0 548q300-4 466-116t334-58v226H0z" fill="#EED6A6"/><path d="M520 350l30-130 70-50 180-30v250z" fill="#B9794A"/><path d="M548 226l72-60 180-32v42l-170 22z" fill="#6E9B5A"/><path d="M400 320l16-74 30-8 18 84z" fill="#A8683C"/>`,
  ),
};

export type SampleArtworkName = keyof typeof SAMPLE_ARTWORK;

/** Returns the labels that a sample SVG states in its `desc` element, or none for other content. */
export function readArtworkLabels(fileContent: string): string[] {
  return /<desc>(.*?)<\/desc>/.exec(fileContent)?.[1]?.split(',') ?? [];
}
