#include "rooms/decode-wav.hpp"

#include <algorithm>
#include <array>
#include <memory>

#include "third-party/miniaudio-wav.h"

namespace afterroom {
namespace {

constexpr std::size_t MAX_CHANNEL_COUNT = 2;
constexpr std::size_t CHUNK_FRAME_COUNT = 1024;

// ma_decoder_init_memory() in miniaudio 0.11.21 frees an invalid pointer for some damaged headers, so the decoder
// reads through these callbacks instead.
struct ByteReader {
  std::string_view bytes;
  std::size_t offset = 0;
};

ma_result read_bytes(ma_decoder* decoder, void* destination, std::size_t byte_count, std::size_t* read_count) {
  auto& reader = *static_cast<ByteReader*>(decoder->pUserData);
  *read_count = reader.bytes.copy(static_cast<char*>(destination), byte_count, reader.offset);
  reader.offset += *read_count;
  return *read_count > 0 ? MA_SUCCESS : MA_AT_END;
}

ma_result seek_bytes(ma_decoder* decoder, ma_int64 distance, ma_seek_origin origin) {
  auto& reader = *static_cast<ByteReader*>(decoder->pUserData);
  const auto size = static_cast<ma_int64>(reader.bytes.size());
  if (origin == ma_seek_origin_current) distance += static_cast<ma_int64>(reader.offset);
  if (origin == ma_seek_origin_end) distance += size;
  reader.offset = static_cast<std::size_t>(std::clamp<ma_int64>(distance, 0, size));
  return MA_SUCCESS;
}

}  // namespace

std::optional<Audio> decode_wav(std::string_view bytes) {
  // A channel count and a sample rate of 0 keep those of the file.
  ma_decoder_config config = ma_decoder_config_init(ma_format_f32, 0, 0);
  config.encodingFormat = ma_encoding_format_wav;
  ByteReader reader = {bytes};
  ma_decoder decoder;
  if (ma_decoder_init(read_bytes, seek_bytes, &reader, &config, &decoder) != MA_SUCCESS) return std::nullopt;
  const std::unique_ptr<ma_decoder, ma_result (*)(ma_decoder*)> decoder_guard(&decoder, ma_decoder_uninit);

  ma_uint32 channel_count = 0;
  ma_uint32 sample_rate = 0;
  ma_uint64 declared_frame_count = 0;
  ma_decoder_get_data_format(&decoder, nullptr, &channel_count, &sample_rate, nullptr, 0);
  ma_decoder_get_length_in_pcm_frames(&decoder, &declared_frame_count);
  if (channel_count == 0 || channel_count > MAX_CHANNEL_COUNT) return std::nullopt;

  // A sample takes at least one byte, which bounds the allocation when the header is damaged.
  const auto capacity =
      static_cast<std::size_t>(std::min<ma_uint64>(declared_frame_count, bytes.size() / channel_count));
  Audio audio = {static_cast<double>(sample_rate), std::vector<std::vector<float>>(channel_count)};
  for (auto& channel : audio.channels) channel.resize(capacity);

  std::array<float, CHUNK_FRAME_COUNT * MAX_CHANNEL_COUNT> interleaved;
  std::size_t frame_count = 0;
  while (frame_count < capacity) {
    ma_uint64 read_count = 0;
    ma_decoder_read_pcm_frames(&decoder, interleaved.data(), std::min(CHUNK_FRAME_COUNT, capacity - frame_count),
                               &read_count);
    if (read_count == 0) break;

    void* destinations[] = {&audio.channels.front()[frame_count], &audio.channels.back()[frame_count]};
    ma_deinterleave_pcm_frames(ma_format_f32, channel_count, read_count, interleaved.data(), destinations);
    frame_count += static_cast<std::size_t>(read_count);
  }
  for (auto& channel : audio.channels) channel.resize(frame_count);
  return audio;
}

}  // namespace afterroom
