#let place-leaf(x, y, angle, length, color) = place(top + left, dx: x, dy: y, rotate(
  angle,
  origin: top + left,
  curve(
    fill: color,
    curve.quad((0.42 * length, -0.36 * length), (length, 0pt)),
    curve.quad((0.42 * length, 0.36 * length), (0pt, 0pt)),
  ),
))

#let draw-mirrored(width, height, right-half) = box(width: width, height: height, {
  for factor in (100%, -100%) {
    place(top + left, dx: width / 2, dy: height / 2, scale(x: factor, origin: top + left, box(
      width: 0pt,
      height: 0pt,
      right-half,
    )))
  }
})

#let draw-sprig(color) = draw-mirrored(96pt, 14pt, {
  place(top + left, dx: -1.6pt, dy: -1.6pt, circle(radius: 1.6pt, fill: color))
  place(top + left, line(start: (6pt, 0pt), end: (38pt, 0pt), stroke: 0.5pt + color))
  for index in range(3) {
    for angle in (-36deg, 36deg) {
      place-leaf(11pt + index * 9pt, 0pt, angle, 10pt - index * 0.8pt, color)
    }
  }
  place-leaf(37pt, 0pt, 0deg, 9.5pt, color)
})

#let draw-wreath(monogram, radius, color) = box({
  let get-point(angle) = (radius * calc.cos(angle), radius * calc.sin(angle))
  draw-mirrored(2.5 * radius, 2.5 * radius, {
    let (first, ..rest) = range(100, -61, step: -4).map(degrees => get-point(degrees * 1deg))
    place(top + left, curve(stroke: radius / 80 + color, curve.move(first), ..rest.map(curve.line)))
    for index in range(10) {
      let angle = 78deg - index * 14.5deg
      for spread in (-40deg, 26deg) {
        place-leaf(
          ..get-point(angle),
          angle - 90deg + spread,
          radius * (0.33 - index * 0.008),
          color,
        )
      }
    }
    place-leaf(..get-point(-60deg), -156deg, radius * 0.26, color)
  })
  place(center + horizon, text(
    size: radius * 0.95,
    weight: 300,
    number-type: "lining",
    fill: color,
    top-edge: "bounds",
    bottom-edge: "bounds",
    monogram,
  ))
})
