const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function render(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(render).join('');
  return value == null || value === false ? '' : String(value).replace(/[&<>"']/g, (mark) => ESCAPES[mark]);
}

/** A template tag for pages and PDFs, in which every value stays text unless it is itself markup. */
export const html = (parts, ...values) =>
  new Markup(parts.reduce((source, part, index) => source + render(values[index - 1]) + part));
