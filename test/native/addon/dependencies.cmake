# Defines the `dependencies` target: a jsi::Runtime over Node-API, Nitro and quick-crypto.
set(NITRO_DIR ${ROOT_DIR}/node_modules/react-native-nitro-modules/cpp/core)
set(CRYPTO_DIR ${ROOT_DIR}/node_modules/react-native-quick-crypto)
set(JSI_DIR ${ROOT_DIR}/node_modules/react-native/ReactCommon/jsi)

# react-native-windows contains a jsi::Runtime implemented over Node-API. `npm pack` downloads the
# tarball without its dependency tree, and RUNTIME_SHA512 pins the content.
set(RUNTIME_VERSION 0.84.0)
set(RUNTIME_SHA512 566b49aad2114d8368e63c7eaab409093fe6bcd9377ce34fb2cc564216a6f0eb1a0e5d951f8414841a627da2bd1d36caa5630ae6a2dc07087c6034ab150039cd)
set(RUNTIME_TARBALL ${CMAKE_BINARY_DIR}/react-native-windows-${RUNTIME_VERSION}.tgz)
set(RUNTIME_DIR ${CMAKE_BINARY_DIR}/runtime-${RUNTIME_VERSION}/package/Microsoft.ReactNative.Cxx)
if(NOT EXISTS ${RUNTIME_DIR})
  execute_process(
    COMMAND npm pack react-native-windows@${RUNTIME_VERSION} --silent --pack-destination ${CMAKE_BINARY_DIR}
    COMMAND_ERROR_IS_FATAL ANY)
  file(SHA512 ${RUNTIME_TARBALL} actual_sha512)
  if(NOT actual_sha512 STREQUAL RUNTIME_SHA512)
    message(FATAL_ERROR "${RUNTIME_TARBALL} has SHA-512 ${actual_sha512}, expected ${RUNTIME_SHA512}")
  endif()
  file(ARCHIVE_EXTRACT INPUT ${RUNTIME_TARBALL}
    DESTINATION ${CMAKE_BINARY_DIR}/runtime-${RUNTIME_VERSION}
    PATTERNS package/Microsoft.ReactNative.Cxx)
endif()

# `nitro_headers` is what a Nitro module compiles against. It includes <NitroModules/Name.hpp>.
add_library(nitro_headers INTERFACE)
file(GLOB_RECURSE headers ${NITRO_DIR}/*.hpp)
foreach(header IN LISTS headers)
  get_filename_component(name ${header} NAME)
  file(GENERATE OUTPUT include/NitroModules/${name} CONTENT "#include \"${header}\"\n")
endforeach()
get_header_directories(${NITRO_DIR} nitro_directories)
target_include_directories(nitro_headers SYSTEM INTERFACE
  ${JSI_DIR} ${nitro_directories} ${CMAKE_BINARY_DIR}/include)
target_compile_definitions(nitro_headers INTERFACE NDEBUG JSI_VERSION=21)
# Nitro and quick-crypto rely on transitive includes of libc++ that libstdc++ does not have.
set(precompiled_headers
  algorithm atomic climits cmath condition_variable cstring mutex optional unordered_map utility
  NitroModules/ArrayBuffer.hpp NitroModules/HybridObject.hpp NitroModules/JSIConverter.hpp
  NitroModules/Promise.hpp)
list(TRANSFORM precompiled_headers REPLACE "(.+)" "$<$<COMPILE_LANGUAGE:CXX>:<\\1$<ANGLE-R>>")
target_precompile_headers(nitro_headers INTERFACE ${precompiled_headers})

file(GLOB crypto_dependency_sources
  ${CRYPTO_DIR}/deps/blake3/c/blake3.c
  ${CRYPTO_DIR}/deps/blake3/c/blake3_dispatch.c
  ${CRYPTO_DIR}/deps/blake3/c/blake3_portable.c
  ${CRYPTO_DIR}/deps/fastpbkdf2/*.c
  ${CRYPTO_DIR}/deps/ncrypto/src/*.cpp
  ${CRYPTO_DIR}/deps/simdutf/src/simdutf.cpp)
add_library(dependencies OBJECT
  addon.cpp
  ${JSI_DIR}/jsi/jsi.cpp
  ${RUNTIME_DIR}/NodeApiJsiRuntime.cpp
  ${RUNTIME_DIR}/ApiLoaders/JSRuntimeApi.cpp
  ${RUNTIME_DIR}/ApiLoaders/NodeApi.cpp
  ${crypto_dependency_sources})
add_source_tree(dependencies ${NITRO_DIR})
add_nitro_module(dependencies ${CRYPTO_DIR})
target_include_directories(dependencies PRIVATE ${RUNTIME_DIR} ${RUNTIME_DIR}/node-api)
foreach(directory blake3/c fastpbkdf2 ncrypto/include simdutf/include simdutf/src)
  target_include_directories(dependencies PRIVATE ${CRYPTO_DIR}/deps/${directory})
endforeach()
target_compile_options(dependencies PRIVATE -O1 -w)
target_compile_definitions(dependencies PRIVATE
  __cdecl= NCRYPTO_EVP_ONLY=1
  BLAKE3_NO_SSE2 BLAKE3_NO_SSE41 BLAKE3_NO_AVX2 BLAKE3_NO_AVX512 BLAKE3_USE_NEON=0)
target_link_libraries(dependencies PRIVATE nitro_headers OpenSSL::Crypto)
