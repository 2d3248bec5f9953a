#!/usr/bin/env bash
# Renders every Android and iOS image from app/assets/icon.svg.
# Requires rsvg-convert and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")/../../app"

readonly PAGE_COLOR='#1a1a1a'
readonly ANDROID_RESOURCES=android/app/src/main/res
readonly IOS_ASSETS=ios/Folego/Images.xcassets

# Usage: render_icon visible_units pixel_size output_path [ImageMagick operators]
# visible_units is the side of the central square to keep, out of the SVG's 108.
render_icon() {
  local crop_size=$(($1 * 20)) pixel_size=$2 output_path=$3
  shift 3
  mkdir -p "$(dirname "$output_path")"
  rsvg-convert --width $((108 * 20)) assets/icon.svg |
    convert png:- -background none -gravity center -extent "${crop_size}x${crop_size}" \
      "$@" -resize "${pixel_size}x${pixel_size}" -depth 8 -strip "$output_path"
}

# Each density with its scale in percent.
for entry in mdpi:100 hdpi:150 xhdpi:200 xxhdpi:300 xxxhdpi:400; do
  density=${entry%:*} scale=${entry#*:}
  render_icon 108 $((108 * scale / 100)) "$ANDROID_RESOURCES/mipmap-$density/ic_launcher_foreground.png"
  render_icon 80 $((48 * scale / 100)) "$ANDROID_RESOURCES/mipmap-$density/ic_launcher.png" \
    \( -size 1600x1600 xc:none -fill "$PAGE_COLOR" -draw 'circle 800,800 800,60' \) +swap -composite
  render_icon 60 $((24 * scale / 100)) "$ANDROID_RESOURCES/drawable-$density/ic_notification.png" \
    -fill white -colorize 100
done

# The App Store rejects an icon with an alpha channel.
for size in 40 58 60 80 87 120 180 1024; do
  render_icon 76 $size "$IOS_ASSETS/AppIcon.appiconset/icon-$size.png" \
    -background "$PAGE_COLOR" -alpha remove -alpha off -define png:color-type=2
done

for size in 360 540; do
  render_icon 108 $size "$IOS_ASSETS/LaunchLogo.imageset/logo-$size.png"
done
