/** Geometry of an A4 page in T.4 fine mode. Pixels are not square. */
export const FAX_PAGE_WIDTH = 1728;
export const FAX_PAGE_HEIGHT = 2292;
export const FAX_DPI_X = 204;
export const FAX_DPI_Y = 196;

/** Returns the physical width-to-height ratio of a page stored at fax resolution. */
export function getPageAspectRatio(size: { width: number; height: number }): number {
  return size.width / FAX_DPI_X / (size.height / FAX_DPI_Y);
}

export const FAX_PAGE_ASPECT_RATIO = getPageAspectRatio({
  width: FAX_PAGE_WIDTH,
  height: FAX_PAGE_HEIGHT,
});
