export const POINTS_PER_PX = 0.75;

type TextOptions = {
  angle: number;
  charSpace: number;
  horizontalScale: number;
  renderingMode: 'fill' | 'invisible';
};

/** The part of jsPDF that is used here, in points. html2pdf hands it over untyped. */
export type Pdf = {
  GState: new (state: { opacity: number; 'stroke-opacity': number }) => object;
  setGState(state: object): void;
  saveGraphicsState(): void;
  restoreGraphicsState(): void;
  addPage(): void;
  setPage(page: number): void;
  getNumberOfPages(): number;
  setFont(face: 'times' | 'helvetica', weight: 'normal' | 'bold'): void;
  setFontSize(points: number): void;
  setTextColor(colour: string): void;
  getStringUnitWidth(text: string, options: { doKerning: boolean }): number;
  text(text: string, x: number, y: number, options: TextOptions): void;
  setDrawColor(colour: string): void;
  setFillColor(colour: string): void;
  setLineWidth(points: number): void;
  setLineDashPattern(lengths: number[], phase: number): void;
  setLineCap(cap: string): void;
  setLineJoin(join: string): void;
  path(steps: { op: string; c: number[] }[]): void;
  stroke(): void;
  fillEvenOdd(): void;
  fillStrokeEvenOdd(): void;
  rect(x: number, y: number, width: number, height: number, style: 'F'): void;
  addImage(image: {
    imageData: string;
    format: 'JPEG' | 'PNG';
    x: number;
    y: number;
    width: number;
    height: number;
    alias?: string;
    compression?: 'FAST';
    rotation?: number;
  }): void;
  output(type: 'arraybuffer'): ArrayBuffer;
};

/** How much a matrix that keeps shapes enlarges them. */
export const scaleOf = ({ a, b }: DOMMatrix): number => Math.hypot(a, b);
