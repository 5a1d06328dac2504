#import "theme.typ": *
#import "blocks.typ": render-image-frame, render-page-title
#import "ornaments.typ": draw-sprig, draw-wreath

// Sets paragraphs at the largest size up to `max-size` at which they fit without splitting a word.
#let fit-paragraphs(paragraphs, width, max-height, max-size, ..text-options) = context {
  let render-at(size) = block(width: width, for paragraph in paragraphs {
    v(paragraph.at("spaceBefore", default: 0) / 12 * size)
    render-directed(paragraph, size: size, ..text-options)
  })
  let words = paragraphs
    .map(paragraph => paragraph.text.matches(regex("[\p{Lu}\p{Ll}]{12,}")))
    .flatten()
  let widest = calc.max(width, ..words.map(word => {
    measure(text(size: max-size, ..text-options, word.text)).width
  }))
  let size = max-size * (width / widest)
  while measure(render-at(size)).height > max-height { size *= 0.94 }
  render-at(size)
}

#let render-cover-page(body) = page(
  fill: colors.cover,
  margin: bleed + 62pt,
  footer: none,
  background: for (inset, thickness) in ((32pt, 1.1pt), (37pt, 0.4pt)) {
    let reduction = 2 * (bleed + inset)
    place(center + horizon, rect(
      width: 100% - reduction,
      height: 100% - reduction,
      stroke: thickness + colors.cover-accent,
    ))
  },
  align(center + horizon, body),
)

#let render-front-cover(matter) = render-cover-page({
  let width = page-width - 2 * bleed - 170pt
  let photo = matter.coverImage
  if photo == none {
    block(draw-wreath(matter.monogram, 74pt, colors.cover-accent))
  } else {
    let photo-width = calc.min(
      width - 18pt,
      photo.maxWidth * 1pt,
      (page-height - 2 * bleed - 390pt) * photo.aspectRatio,
    )
    block(fill: colors.cover-text, inset: 9pt, render-image-frame(
      photo,
      photo-width,
      photo-width / photo.aspectRatio,
    ))
  }
  v(32pt)
  fit-paragraphs(
    (matter.title,),
    width,
    116pt,
    46pt,
    weight: 300,
    fill: colors.cover-text,
    top-edge: 0.9em,
    bottom-edge: -0.3em,
  )
  v(12pt)
  block(draw-sprig(colors.cover-accent))
  v(12pt)
  fit-paragraphs(
    (matter.subtitle,),
    width,
    40pt,
    14pt,
    fill: colors.cover-accent,
    ..small-capitals,
    tracking: 0.18em,
  )
})

#let render-dedication(matter) = page(fill: colors.tint, footer: none, {
  set align(center)
  v(1fr)
  if matter.dedication == () {
    block(draw-wreath(matter.monogram, 48pt, colors.accent))
  } else {
    fit-paragraphs(
      matter.dedication,
      340pt,
      content-height - 220pt,
      18pt,
      ..italic,
      top-edge: 1.15em,
    )
    v(18pt)
    block(draw-sprig(colors.accent))
  }
  v(1fr)
  if matter.contributors.text != "" {
    render-label("eyebrow", matter.contributorsLabel)
    v(4pt)
    fit-paragraphs((matter.contributors,), 360pt, 120pt, 12pt)
    v(10pt)
  }
  render-label("credit", matter.date)
})

#let render-notes-page(matter) = page(footer: none, {
  render-page-title(matter.notesTitle)
  for _ in range(int((content-height - 80pt) / 30pt)) {
    block(width: 100%, height: 30pt, stroke: (bottom: 0.5pt + colors.rule))
  }
})

#let render-back-cover(matter) = render-cover-page(block(draw-wreath(
  matter.monogram,
  36pt,
  colors.cover-accent,
)))
