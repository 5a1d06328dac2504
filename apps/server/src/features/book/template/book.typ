// Sets the planned pages, and outputs an `ImagePlacement` for each image frame.
#import "theme.typ": *
#import "blocks.typ": render-block
#import "cover.typ": *

#let (frontMatter: matter, pages) = json("input.json")

#let render-footer(title) = context {
  let page-number = here().page()
  let is-recto = calc.odd(page-number)
  let chapter = query(heading.where(level: 1).before(here())).at(-1, default: none)
  let running-title = text(
    ..styles.credit.text,
    ..if title.isRtl { (tracking: 0pt) },
    if is-recto and chapter != none { chapter.body } else { title.text },
  )
  let parts = (text(size: 9.5pt, fill: colors.accent, str(page-number)),)
  if measure(running-title).width < content-width - 48pt { parts.push(box(running-title)) }
  if is-recto { align(right, parts.rev().join(h(12pt))) } else { parts.join(h(12pt)) }
}

#set document(title: matter.title.text)
#show: apply-theme
#set page(
  width: page-width,
  height: page-height,
  binding: left,
  margin: (
    inside: get-margin("inside"),
    outside: get-margin("outside"),
    top: get-margin("top"),
    // The extra 0.2pt keeps rounding errors from overflowing a full page.
    bottom: page-height - get-margin("top") - content-height - 0.2pt,
  ),
  footer-descent: 24pt,
  footer: text(bottom-edge: "baseline", render-footer(matter.title)),
)

#render-front-cover(matter)
#render-dedication(matter)

#for (items, reservedHeight) in pages {
  for (index, item) in items.enumerate(start: 1) {
    v(item.spaceBefore * 1pt)
    if index == items.len() and reservedHeight != none {
      place(bottom, float: true, clearance: 0pt, block(height: reservedHeight * 1pt))
    }
    render-block(item)
  }
  if reservedHeight == none { pagebreak(weak: true) }
}

// The back cover must be the reverse of a sheet.
#if calc.even(pages.len()) { render-notes-page(matter) }
#render-back-cover(matter)
