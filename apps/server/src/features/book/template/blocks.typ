#import "theme.typ": *
#import "ornaments.typ": draw-sprig, draw-wreath

// Typst never loads a photo. It reports the frame's position, and the PDF writer draws into it.
#let render-image-frame(source, width, height, stroke: none) = block(
  width: width,
  height: height,
  stroke: stroke,
  {
    place(top + left, context {
      let (page, x, y) = here().position()
      let frame = (
        pageNumber: page,
        left: x.pt(),
        top: y.pt(),
        width: width.pt(),
        height: height.pt(),
      )
      [#metadata(source + frame)<output>]
    })
  },
)

#let render-caption(paragraphs, width) = block(
  width: width,
  inset: (top: 5pt),
  paragraphs.map(render-paragraph).join(),
)

#let render-photo-row(row) = block(width: 100%, height: row.height * 1pt, {
  for cell in row.cells {
    let place-centered(y, body) = place(top + center, dx: cell.centerX * 1pt, dy: y * 1pt, body)
    let stroke = if cell.photo.isDocument { 1pt + colors.rule }
    place-centered(cell.top, render-image-frame(
      cell.photo.image,
      cell.width * 1pt,
      cell.height * 1pt,
      stroke: stroke,
    ))
    place-centered(cell.top + cell.height, render-caption(
      cell.photo.caption,
      cell.caption.width * 1pt,
    ))
  }
})

// An invisible heading, for the PDF's bookmarks, the table of contents and the running footer.
#let place-anchor(item, level, title) = place(hide[#heading(level: level, title)#label(
    item.anchor,
  )])

// Narrows centred text as far as adds no line, which evens out the lengths of its lines.
#let balance-lines(body) = context {
  let natural = measure(body)
  let height = measure(body, width: text-width).height
  let width = calc.min(text-width, natural.width * (natural.height / calc.max(height, 1pt)) + 4pt)
  while width < text-width and measure(body, width: width).height != height {
    width = calc.min(text-width, width + 12pt)
  }
  block(width: 100%, inset: (x: (content-width - width) / 2), body)
}

#let render-text(item) = {
  if "anchor" in item { place-anchor(item, 2, item.text) }
  let style = styles.at(item.style)
  if "align" in style { balance-lines(render-paragraph(item)) } else {
    block(
      width: 100%,
      ..style.at("frame", default: (inset: (x: text-inset))),
      render-paragraph(item),
    )
  }
}

#let render-opener(item) = {
  let growth = item.at("growth", default: 0) * 1pt
  let height = 150pt + growth
  // At the top of a page the band extends to the edge of the paper.
  let extension = if item.spaceBefore == 0 { get-margin("top") } else { 0pt }
  block(width: 100%, height: height, {
    place(top + center, dy: -extension, rect(
      width: page-width + 40pt,
      height: height + extension,
      fill: colors.tint,
    ))
    place-anchor(item, 1, item.title)
    place(center + horizon, dy: -extension / 4, block(width: 100%, {
      if growth > 90pt { block(draw-wreath(str(item.number), 34pt, colors.accent)) } else {
        render-label("eyebrow", item.label)
      }
      par(text(size: 40pt, weight: 300, number-type: "lining", item.title))
      v(6pt)
      block(draw-sprig(colors.accent))
    }))
  })
}

#let render-divider(item) = {
  let rule = line(length: 100%, stroke: 0.6pt + colors.rule)
  let label = if item.label == "" { draw-sprig(colors.accent) } else {
    render-label("eyebrow", item.label)
  }
  pad(x: text-inset, grid(
    columns: (1fr, auto, 1fr),
    column-gutter: 14pt,
    align: horizon,
    rule, label, rule,
  ))
}

#let draw-svg(view-width, view-height, path-attributes, ..size) = image(
  bytes(
    "<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 "
      + str(view-width)
      + " "
      + str(view-height)
      + "'><path "
      + path-attributes
      + "/></svg>",
  ),
  format: "svg",
  ..size,
)

#let draw-waveform(peaks) = {
  let bars = peaks
    .chunks(2)
    .enumerate()
    .map(((index, pair)) => {
      let height = 0.2 * calc.max(1, ..pair)
      "M" + str(index * 5 + 1) + " " + str(12 - height / 2) + "v" + str(height)
    })
  let stroke = "stroke='" + colors.accent.to-hex() + "' stroke-width='2' stroke-linecap='round'"
  draw-svg(bars.len() * 5, 24, stroke + " d='" + bars.join() + "'", height: 24pt)
}

#let render-recording(item) = pad(x: text-inset, block(
  width: 100%,
  stroke: 0.6pt + colors.rule,
  radius: 6pt,
  inset: 12pt,
  grid(
    columns: (1fr, auto),
    column-gutter: 20pt,
    align: horizon,
    pad(left: 4pt, {
      render-label("byline", item.label)
      if item.peaks != () { pad(y: 5pt, draw-waveform(item.peaks)) }
      par(text(size: 9pt, fill: colors.muted, ..italic, item.hint))
    }),
    link(item.url, draw-svg(
      item.qrSize,
      item.qrSize,
      "d='" + item.qrPath + "'",
      width: 78pt,
      height: 78pt,
    )),
  ),
))

#let render-page-title(title) = align(center, {
  par(text(size: 28pt, weight: 300, title))
  block(inset: (top: 6pt, bottom: 12pt), draw-sprig(colors.accent))
})

#let render-contents-row(item) = context {
  // The target does not exist while the row is measured.
  let target = query(label(item.target)).at(0, default: none)
  let page-number = if target != none { str(target.location().page()) }
  set text(size: 10.5pt, top-edge: 11.5pt, bottom-edge: -4.5pt)
  set text(size: 13pt, fill: colors.accent, top-edge: 14pt, bottom-edge: -6pt) if item.isChapter
  let row = grid(
    columns: (1fr, 36pt),
    align: (left, right + bottom),
    stroke: if item.isChapter { (bottom: 0.5pt + colors.rule) },
    render-directed(item.title), page-number,
  )
  pad(
    x: text-inset + 24pt,
    bottom: if item.isChapter { 3pt } else { 0pt },
    if target == none { row } else { link(target.location(), row) },
  )
}

#let renderers = (
  gallery: item => stack(spacing: item.rowGap * 1pt, ..item.rows.map(render-photo-row)),
  opener: render-opener,
  recording: render-recording,
  contentsTitle: item => render-page-title(item.title),
  contentsRow: render-contents-row,
  divider: render-divider,
  quoteMark: _ => align(center, text(
    size: 54pt,
    fill: colors.accent,
    top-edge: 42pt,
    bottom-edge: "baseline",
    block(height: 24pt, "“"),
  )),
)

#let render-block(item) = if item.kind == "text" { render-text(item) } else {
  block(width: 100%, breakable: false, renderers.at(item.kind)(item))
}
