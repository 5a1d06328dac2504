#let (geometry, language) = json("settings.json")
#let bleed = geometry.bleed * 1pt
#let page-width = geometry.trimWidth * 1pt + 2 * bleed
#let page-height = geometry.trimHeight * 1pt + 2 * bleed
#let content-width = geometry.contentWidth * 1pt
#let content-height = geometry.contentHeight * 1pt
#let get-margin(side) = geometry.margins.at(side) * 1pt + bleed
// Text keeps to about 68 characters a line. Photos use the whole content width.
#let text-width = 412pt
#let text-inset = (content-width - text-width) / 2

#let colors = (
  text: rgb("#2B2420"),
  muted: rgb("#675C53"),
  accent: rgb("#A0432A"),
  rule: rgb("#D9CBB6"),
  tint: rgb("#F6EFE3"),
  cover: rgb("#74301F"),
  cover-text: rgb("#FAF3E6"),
  cover-accent: rgb("#E3BE88"),
)

#let small-capitals = (features: ("smcp",), tracking: 0.06em)
#let italic = (style: "italic")
#let comment-frame = (
  inset: (left: text-inset + 14pt, right: text-inset),
  outset: (left: -text-inset - 1pt),
  stroke: (left: 1pt + colors.rule),
)

#let styles = (
  body: (line-height: 18pt, text: (size: 11.5pt)),
  lead: (line-height: 19pt, align: center, text: (size: 12.5pt, ..italic)),
  section: (line-height: 31pt, align: center, text: (size: 24pt)),
  eyebrow: (
    line-height: 15pt,
    align: center,
    text: (size: 11pt, fill: colors.accent, ..small-capitals, tracking: 0.14em),
  ),
  title: (line-height: 21pt, text: (size: 15pt, weight: 600)),
  question: (line-height: 20pt, text: (size: 13.5pt, fill: colors.accent, ..italic)),
  centeredQuestion: (
    line-height: 20pt,
    align: center,
    text: (size: 13.5pt, fill: colors.accent, ..italic),
  ),
  byline: (line-height: 14pt, text: (size: 9.5pt, fill: colors.muted, ..small-capitals)),
  note: (line-height: 16pt, text: (size: 10.5pt, fill: colors.muted, ..italic)),
  quote: (line-height: 29pt, align: center, text: (size: 20pt, ..italic)),
  longQuote: (line-height: 23pt, align: center, text: (size: 15pt, ..italic)),
  caption: (line-height: 14pt, align: center, text: (size: 10pt, ..italic)),
  credit: (
    line-height: 12pt,
    align: center,
    text: (size: 8.75pt, fill: colors.muted, ..small-capitals),
  ),
  commenter: (
    line-height: 14pt,
    frame: comment-frame,
    text: (size: 9.5pt, fill: colors.accent, ..small-capitals),
  ),
  comment: (line-height: 16pt, frame: comment-frame, text: (size: 10.5pt)),
)

// The layout supplies all vertical space, so Typst's own spacing is off.
#let apply-theme(body) = {
  set text(
    font: (
      "Literata",
      "Noto Naskh Arabic",
      "Noto Color Emoji",
      "Noto Serif SC",
      "Frank Ruhl Libre",
      "Noto Sans Devanagari",
      "Noto Sans Thai",
      "Noto Sans KR",
    ),
    fill: colors.text,
    lang: language,
    number-type: "old-style",
    hyphenate: false,
    top-edge: 1em,
    bottom-edge: -0.35em,
  )
  set par(leading: 0pt, spacing: 0pt)
  set block(spacing: 0pt)
  show heading: element => element.body
  body
}

#let arabic-pattern = regex("\p{Arabic}")

#let render-directed(source, ..text-options) = {
  let has-arabic = arabic-pattern in source.text
  set text(dir: if source.isRtl { rtl } else { ltr }, ..text-options)
  // Tracking would disconnect Arabic letters, and they look small beside Literata.
  set text(tracking: 0pt) if has-arabic
  set text(size: 1.12em) if has-arabic and source.isRtl
  par(source.text)
}

// Fixed edges give a line the same height in every font, which page breaking relies on.
#let render-paragraph(paragraph) = {
  let style = styles.at(paragraph.style)
  let edges = (top-edge: 0.72 * style.line-height, bottom-edge: -0.28 * style.line-height)
  set align(style.at("align", default: start))
  render-directed(paragraph, ..style.text, ..edges)
}

#let render-label(style, label) = render-paragraph((style: style, text: label, isRtl: false))
