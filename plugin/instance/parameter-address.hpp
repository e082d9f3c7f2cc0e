// The numbers by which hosts identify the parameters. Projects store them with their automation, so they never change.

#pragma once

#include <cstdint>
#include <optional>

#include "engine/parameters.hpp"

namespace afterroom {

constexpr std::uint64_t get_parameter_address(Parameter parameter) { return parameter == Parameter::mix ? 0 : 1; }

constexpr std::optional<Parameter> find_parameter(std::uint64_t address) {
  if (address == get_parameter_address(Parameter::mix)) return Parameter::mix;
  if (address == get_parameter_address(Parameter::length)) return Parameter::length;
  return std::nullopt;
}

}  // namespace afterroom
