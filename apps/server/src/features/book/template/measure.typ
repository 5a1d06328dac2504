// Outputs the `Metrics` of each input block.
#import "theme.typ": *
#import "blocks.typ": render-block, render-caption
#show: apply-theme

#let caption-widths = (396pt, 290pt, 215pt, 165pt, 125pt)

#let measure-caption(paragraphs) = {
  if paragraphs == () { return () }
  let natural = measure(render-caption(paragraphs, auto))
  if natural.width <= caption-widths.first() {
    ((width: natural.width.pt() + 0.5, height: natural.height.pt()),)
  }
  for width in caption-widths.filter(width => width < natural.width) {
    ((width: width.pt(), height: measure(render-caption(paragraphs, width)).height.pt()),)
  }
}

#let measure-block(item) = {
  if item.kind == "photo" {
    return (height: 0, lineCount: 1, captionSizes: measure-caption(item.caption))
  }
  let height = measure(render-block(item), width: content-width).height
  let line-count = if item.kind == "text" {
    calc.round(height / styles.at(item.style).line-height)
  } else { 1 }
  (height: height.pt(), lineCount: calc.max(1, line-count), captionSizes: ())
}

#context for item in json("input.json") [#metadata(measure-block(item))<output>]
