export const LONGEST_DOCUMENT: number = Infinity;

/** Nobody sees the frame, and laying it out for the screen too would take half as long again. */
const PRINT_ONLY = '<style>@media screen { body { display: none } }</style>';

/** It stays until the next export, since some browsers return from `print` while their dialog still reads it. */
let lastFrame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog on `html`, where it can be saved as a PDF called `name`. The page names its paper. */
export async function deliverPdf(html: string, name: string): Promise<void> {
  lastFrame?.remove();
  const frame = document.createElement('iframe');
  lastFrame = frame;
  frame.title = name;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html.replace('</head>', `${PRINT_ONLY}</head>`);
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // Browsers differ in whose title names the file.
  const { title } = document;
  document.title = name;
  if (frame.contentDocument) frame.contentDocument.title = name;
  frame.contentWindow?.print();
  document.title = title;
}
